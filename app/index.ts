// First, because libraries read the layout direction when their modules load.
import './src/i18n/applyDirection';
import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);
