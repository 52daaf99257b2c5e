import { registerRootComponent } from 'expo';
import App from './App';
import { acceptBackgroundEvents } from './services/reminders';

acceptBackgroundEvents();
registerRootComponent(App);
