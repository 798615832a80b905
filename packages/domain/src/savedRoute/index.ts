export * from './boatChange';
export * from './content';
export * from './savedRoute';
export * from './summary';
