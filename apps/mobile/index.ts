// First, so that an error in loading the rest is reported too. A start in the background also passes here.
import './services/reports/start';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { prepareStart } from './prepare-start';
import { openAppServices } from './services/app-services';
import { startBackgroundTask } from './services/background-task';
import { updateGlances } from './widgets/update-glances';
import './widgets/widget-task';

// Wrapped, so that the widgets' code is not loaded until the task runs.
startBackgroundTask(openAppServices, services => updateGlances(services));
prepareStart();
registerRootComponent(App);
