export * from './instant';
export * from './wallClock';
