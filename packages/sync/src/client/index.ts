export * from './backoff.ts';
export * from './device-storage.ts';
export * from './network-transport.ts';
export * from './sqlite-storage.ts';
export * from './sync-client.ts';
export * from './tab-coordinator.ts';
export * from './transport.ts';
