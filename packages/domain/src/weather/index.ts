export * from './forecast';
export * from './wind';
