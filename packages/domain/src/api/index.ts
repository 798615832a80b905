export * from './ApiError';
export * from './endpoint';
