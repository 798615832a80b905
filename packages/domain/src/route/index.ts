export * from './findings';
export * from './request';
export * from './response';
