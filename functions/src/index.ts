import path from 'node:path';

import { setGlobalOptions } from 'firebase-functions/options';

import { createFunctions } from './createFunctions';
import { createDependencies } from './dependencies';
import { FUNCTIONS_REGION } from './region';
import { SECRET_SETTING_NAMES } from './settings';

setGlobalOptions({ region: FUNCTIONS_REGION, secrets: SECRET_SETTING_NAMES });

export = createFunctions(createDependencies(path.join(__dirname, 'network')));
