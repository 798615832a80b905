export * from './account';
export * from './actions';
export * from './device';
export * from './faults';
export * from './forms';
export * from './launchApp';
export type { Fault } from './network';
