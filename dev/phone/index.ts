// The entry of debug builds: the native services, with the emulators and the fake store, under the dev controls.
import { createElement } from 'react';
import { AppRegistry, NativeModules } from 'react-native';

import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createNativeConnectivity } from '../../src/services/native/connectivity';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { DevControls } from '../controls/DevControls';
import { addTripSimulation } from '../controls/tripSimulator';
import { createFakeBilling } from '../fakes/billing';
import { createFakeConnectivity } from '../fakes/connectivity';
import { createFakeCrashReporter } from '../fakes/crashReporter';
import { connectEmulators, getEmulatorBackendConfig } from '../fakes/emulatorBackend';
import { getEmulatorAddresses } from './emulatorAddresses';

const addresses = getEmulatorAddresses(NativeModules.SourceCode.getConstants().scriptURL);

// Follows the device, and lets the controls override it until the device's connection next changes.
const deviceConnectivity = createNativeConnectivity();
const connectivity = createFakeConnectivity(deviceConnectivity.isOnline());
deviceConnectivity.subscribe(() => connectivity.setOnline(deviceConnectivity.isOnline()));

const nativeServices = createNativeServices(
  getEmulatorBackendConfig(addresses),
  createFakeCrashReporter(),
  connectivity,
);
const billing = createFakeBilling(Date.now);
const services = { ...nativeServices, billing, location: addTripSimulation(nativeServices.location) };
connectEmulators(services.backend, addresses);

AppRegistry.registerComponent(
  appName,
  () => () => createElement(DevControls, { billing, connectivity, children: createElement(App, { services }) }),
);
