import { browserLocalPersistence } from 'firebase/auth';
import 'maplibre-gl/dist/maplibre-gl.css';
import { createRoot } from 'react-dom/client';

import { App } from '../../../App';
import type { BackendAddresses } from '../../backend/addresses';
import { DevControls } from '../../controls/DevControls';
import { addTripSimulation, useSimulationStore } from '../../controls/tripSimulator';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { type AccountDriver, createAccountDriver } from './accountDriver';
import { type BoatDriver, createBoatDriver } from './boatDriver';
import { emulateFontScale } from './fontScale';
import { previewMap } from './map';
import { type MapDriver, mapDriver } from './map/mapDriver';
import './preview.css';

/** Defined by `startPreview`. */
declare const EMULATOR_ADDRESSES: BackendAddresses;

declare global {
  interface Window {
    /** Lets the screenshot scenes and the browser console control the fake device. */
    preview: {
      services: FakeServices;
      map: MapDriver;
      accounts: AccountDriver;
      boat: BoatDriver;
      setFontScale(fontScale: number): void;
    };
  }
}

const services = createFakeServices({
  addresses: EMULATOR_ADDRESSES,
  authPersistence: browserLocalPersistence,
  locale: { languageCodes: navigator.languages.map(tag => tag.split('-')[0]), uses24HourClock: true },
  map: previewMap,
});

window.preview = {
  services,
  map: mapDriver,
  accounts: createAccountDriver(EMULATOR_ADDRESSES, services.backend.auth),
  boat: createBoatDriver(services.location),
  setFontScale: emulateFontScale(),
};

// The screenshot scenes move the boat themselves and show the app alone.
const hasControls = !new URLSearchParams(window.location.search).has('noControls');
useSimulationStore.setState({ isEnabled: hasControls });
const app = <App services={{ ...services, location: addTripSimulation(services.location) }} />;

createRoot(document.querySelector('#root') ?? document.body).render(
  hasControls ? (
    <DevControls billing={services.billing} connectivity={services.connectivity}>
      {app}
    </DevControls>
  ) : (
    app
  ),
);
