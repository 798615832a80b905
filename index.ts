import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';

import { App } from './App';
import { name as appName } from './app.json';
import { parseReleaseSettings } from './src/config/releaseSettings';
import { startSentryCrashReporter } from './src/services/native/crashReporter';
import { createNativeServices } from './src/services/native/createNativeServices';

const settings = parseReleaseSettings(Config);
const crashReporter = startSentryCrashReporter({ dsn: settings.SENTRY_DSN });
const backendConfig = {
  firebaseOptions: { apiKey: settings.FIREBASE_API_KEY, projectId: settings.FIREBASE_PROJECT_ID },
  functionsUrl: settings.FUNCTIONS_URL,
};

const services = createNativeServices(backendConfig, crashReporter);

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
