export * from './entitlement';
export * from './purchase';
