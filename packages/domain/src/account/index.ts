export * from './signIn';
export * from './userProfile';
