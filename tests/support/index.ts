import './disableKeepAlive';

import { adminFirestore } from './backend';

export * from './accounts';
export * from './backend';
export * from './callFunction';
export * from './users';

afterAll(() => adminFirestore.terminate());
