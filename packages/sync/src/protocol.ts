import { type } from 'arktype';
import { RECORD_ID_PATTERN } from './ids.ts';
import { MAX_TRANSACTIONS_PER_REQUEST } from './limits.ts';
import type { Operation } from './operation-type.ts';
import type { StoredRecord } from './record.ts';

export {
  operationType,
  type CreateOperation,
  type DeleteOperation,
  type Operation,
} from './operation-type.ts';

/** Raise when a change to the types below, or to `operationType`, would break a released client. */
export const PROTOCOL_VERSION = 1;

export const SYNC_PATH = '/api/sync';
export const SOCKET_PATH = '/api/sync/socket';
/** A client that accepts this gets several pages of a long download in one response, a line each. */
export const PAGE_STREAM_MEDIA_TYPE = 'application/x-ndjson';

const recordIdType = type(RECORD_ID_PATTERN);
const counterType = type('number.safe & number.integer >= 0');
const fieldsType = type('Record<string, unknown>');

export type OperationKind = 'create' | 'edit' | 'restore' | 'erase' | 'delete' | 'link';

export function getOperationKind(operation: Operation): OperationKind {
  return operation.type === 'update' ? operation.mode : operation.type;
}

export const transactionHeaderType = type({
  id: recordIdType,
  /** Position in its outbox, from 1. */
  number: counterType,
  /** By the device's clock. */
  editedAt: 'number.safe',
  /** The highest stamp among the confirmed values that it replaces on the device. */
  minStamp: counterType,
});

export type Transaction = typeof transactionHeaderType.infer & { operations: Operation[] };

/** One exchange both uploads transactions and downloads the changes past `cursors`. */
export const syncRequestType = type({
  protocolVersion: 'number',
  /** That of the responses from which `cursors` came. Null before the first. */
  'epoch?': 'string <= 100 | null',
  outboxId: recordIdType,
  /** The highest number that the outbox has assigned, which may be past the last of `transactions`. */
  'lastNumber?': counterType,
  /** By the device's clock. The server derives that clock's error from it. */
  sentAt: 'number.safe',
  // Operations are validated per transaction, so that a malformed one does not block the rest.
  transactions: transactionHeaderType
    .merge({ operations: 'unknown[]' })
    .array()
    .atMostLength(MAX_TRANSACTIONS_PER_REQUEST),
  cursors: type.Record('string', counterType),
});

const rejectionType = type({ number: 'number', reason: 'string', message: 'string' });

/** Not an object, whose keys would be a quarter of a download. A later release may append to it. */
const wireRecordType = type([
  'string',
  'string',
  'string | null',
  fieldsType.or('null'),
  'Record<string, number>',
  'string | null',
  'string | null',
  'number | null',
  '...',
  'unknown[]',
]);

export function decodeWireRecord(spaceId: string, wireRecord: typeof wireRecordType.infer): StoredRecord {
  const [entity, id, parentId, fields, stamps, addedBy, deletionMark, deletedAt] = wireRecord;
  return { spaceId, entity, id, parentId, fields, stamps, addedBy, deletionMark, deletedAt };
}

export const syncResponseType = type({
  /** Changes when the database is restored from a backup. */
  epoch: 'string',
  /** Every transaction of the request that is not listed here was committed. */
  rejections: rejectionType.array(),
  /** Every space that the user can access. The device drops any other. */
  spaces: type({ id: 'string', cursor: 'number', records: wireRecordType.array() }).array(),
  hasMore: 'boolean',
});

/** The body of a 409: the device's copy, or its outbox's numbering, does not continue the server's. */
export const syncConflictType = type({ code: "'EPOCH_CHANGED' | 'OUTBOX_MISMATCH'" });

export type SyncConflictCode = (typeof syncConflictType.infer)['code'];
export type SyncRequest = typeof syncRequestType.infer;
export type DownloadPosition = Pick<SyncRequest, 'epoch' | 'cursors'>;
export type SyncResponse = typeof syncResponseType.infer;
export type Rejection = typeof rejectionType.infer;

/** Returns the `cursors` of the request that follows a response with `spaces`. */
export function collectCursors(spaces: readonly { id: string; cursor: number }[]): SyncRequest['cursors'] {
  return Object.fromEntries(spaces.map(({ id, cursor }) => [id, cursor]));
}

export const clientMessageType = type.or(
  { type: "'authenticate'", token: 'string <= 500' },
  { type: "'sync'", request: 'unknown' },
);

/** The server answers each `sync` message with one `response`, whose `status` is HTTP's. */
export const serverMessageType = type.or(
  // `body` is the response that a request with no transactions, from the position `since`, would get.
  { type: "'ready' | 'changed'", 'changes?': { since: 'object', body: 'unknown' } },
  { type: "'response'", status: 'number', body: 'unknown' },
);

export type ClientMessage = typeof clientMessageType.infer;
export type ServerMessage = typeof serverMessageType.infer;
