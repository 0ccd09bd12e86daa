import { registerRootComponent } from 'expo';
import { App } from './App';
import './widgets/widget-task';

registerRootComponent(App);
