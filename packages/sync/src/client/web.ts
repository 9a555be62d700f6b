export * from './indexeddb-storage.ts';
export * from './web-tab-coordinator.ts';
