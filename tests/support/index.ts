export * from './accounts';
export * from './backend';
export * from './callFunction';
export * from './users';
