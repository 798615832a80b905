export * from './account';
export * from './actions';
export * from './faults';
export * from './launchApp';
export * from './faultProxy';
