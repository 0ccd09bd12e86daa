import { registerRootComponent } from 'expo';
import { App } from './App';
import { openAppServices } from './services/app-services';
import { startBackgroundTask } from './services/background-task';
import './widgets/widget-task';

startBackgroundTask(openAppServices);
registerRootComponent(App);
