export * from './activeNotices';
export * from './duration';
export * from './night';
export * from './retimeRoute';
export * from './timeRoute';
