import path from 'node:path';

import { setGlobalOptions } from 'firebase-functions/options';

import { createFunctions } from '../../functions/src/createFunctions';
import { createDependencies } from '../../functions/src/dependencies';
import { FUNCTIONS_REGION } from '../../functions/src/region';
import { fakeReceiptVerifier } from './fakeReceiptVerifier';

setGlobalOptions({ region: FUNCTIONS_REGION });

export = createFunctions({
  ...createDependencies(path.join(__dirname, 'network')),
  receiptVerifier: fakeReceiptVerifier,
});
