export * from './actions';
export * from './launchApp';
