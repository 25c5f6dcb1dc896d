export * from './errors';
export * from './estimate';
export * from './topics';
