export * from './ApiError';
export * from './endpoint';
export * from './uniqueRows';
