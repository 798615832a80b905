export * from './explanation';
export * from './findings';
export * from './request';
export * from './response';
export * from './routeWideGap';
