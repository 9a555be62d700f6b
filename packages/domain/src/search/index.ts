export * from './record-kinds.ts';
export * from './search-index.ts';
