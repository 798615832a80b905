export * from './advance';
export * from './fix';
export { createGuidanceRoute, type GuidanceRoute } from './guidanceRoute';
export * from './progress';
export * from './state';
export * from './recheck';
export * from './timing';
