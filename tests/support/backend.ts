import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getBackendAddresses } from '../../dev/backend/addresses';
import { connectAdminApp } from '../../dev/backend/admin';
import { getDevSettings } from '../../dev/backend/standIns';
import { getBackendPorts } from '../../dev/ports';
import { createSettingReader } from '../../functions/src/settings';
import { TEST_NETWORK_DIRECTORY } from '../testNetwork';

const adminApp = connectAdminApp('test');

export const addresses = getBackendAddresses('test');
export const ports = getBackendPorts('test');
export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);

/** Dependencies on the test backend, for calling a handler in the test's own process. Spread it to replace the clock. */
export const testDependencies = {
  getNowMs: Date.now,
  getSetting: createSettingReader(getDevSettings(ports)),
  auth: adminAuth,
  getFirestore: async () => adminFirestore,
  networkDirectory: TEST_NETWORK_DIRECTORY,
};
