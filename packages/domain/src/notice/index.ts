export * from './endpoints';
export * from './notice';
