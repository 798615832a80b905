import '../../support/disableKeepAlive';

export * from './account';
export * from './actions';
export * from './faults';
export * from './forms';
export * from './launchApp';
export * from './faultProxy';
