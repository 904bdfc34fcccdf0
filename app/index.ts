// First, because libraries read the layout direction when their modules load.
import './src/i18n/applyDirection';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';
import { startCrashReports } from './src/services/crashReports';
import { addScriptFonts } from './src/theme/scriptFonts';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
addScriptFonts();
void preventAutoHideAsync();
registerRootComponent(App);
