// The entry of debug builds: the native services, with the emulators and the fake store.
import { createElement } from 'react';
import { AppRegistry, NativeModules } from 'react-native';

import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { createFakeBilling } from '../fakes/billing';
import { createFakeCrashReporter } from '../fakes/crashReporter';
import { connectEmulators, getEmulatorBackendConfig } from '../fakes/emulatorBackend';
import { getEmulatorAddresses } from './emulatorAddresses';

const addresses = getEmulatorAddresses(NativeModules.SourceCode.getConstants().scriptURL);
const services = {
  ...createNativeServices(getEmulatorBackendConfig(addresses), createFakeCrashReporter()),
  billing: createFakeBilling(Date.now),
};
connectEmulators(services.backend, addresses);

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
