export { applyTransaction, type StampedTransaction } from './apply.ts';
export * from './authorize.ts';
export * from './collections.ts';
export * from './data-store.ts';
export type { DeletedRecord } from './deleted-query.ts';
export * from './entity.ts';
export * from './ids.ts';
export * from './limits.ts';
export * from './live-queries.ts';
export * from './member.ts';
export * from './operations.ts';
export { isCreateOperation, markRevivals } from './prepare.ts';
export * from './prerequisites.ts';
export * from './query.ts';
export * from './record-layer.ts';
export * from './record-map.ts';
export * from './record.ts';
export * from './rejection.ts';
export * from './schema.ts';
export * from './space-usage.ts';
export { parseOperations } from './validate.ts';
export * from './working-set.ts';

// By name, so that their arktype types are built on first use. `export *` builds them at once.
export {
  clientMessageType,
  collectCursors,
  decodeWireRecord,
  operationType,
  PAGE_STREAM_MEDIA_TYPE,
  PROTOCOL_VERSION,
  serverMessageType,
  SOCKET_PATH,
  SYNC_PATH,
  syncRequestType,
  syncResponseType,
} from './protocol.ts';
export type * from './protocol.ts';
