export * from './boat';
export * from './boatList';
