// First, so that an error in loading the rest is reported too. A start in the background also passes here.
import './services/reports/start';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { prepareStart } from './prepare-start';
import { openAppServices } from './services/app-services';
import { startBackgroundTask } from './services/background-task';
import './widgets/widget-task';

startBackgroundTask(openAppServices);
prepareStart();
registerRootComponent(App);
