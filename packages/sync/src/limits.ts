export const MAX_OPERATIONS_PER_TRANSACTION = 1000;
/** In UTF-16 code units of JSON. */
export const MAX_TRANSACTION_LENGTH = 500_000;
/** Levels of objects and arrays in an operation, itself included. */
export const MAX_NESTING_DEPTH = 8;
export const MAX_TRANSACTIONS_PER_REQUEST = 1000;
/** Holds MAX_TRANSACTION_LENGTH code units at 3 bytes each, plus a cursor for every space. */
export const MAX_REQUEST_BYTES = 3 * 1024 * 1024;
/** Few enough that a phone stores them without a visible stall. */
export const MAX_RECORDS_PER_RESPONSE = 1500;
/** A response ends with the record whose fields take it to this size. */
export const MAX_RESPONSE_CONTENT_BYTES = 1024 * 1024;

export const MAX_RECORDS_PER_SPACE = 250_000;
/** In UTF-16 code units of JSON, over the fields of a space's live records. */
export const MAX_SPACE_CONTENT_LENGTH = 50_000_000;
/** Multiplies those two limits for a private space, which has no members and cannot be split in two. */
export const PRIVATE_SPACE_LIMIT_FACTOR = 4;
/** Deleted items count, because their tombstones keep their spaces. */
export const MAX_OWNED_SPACES = 4000;
export const MAX_JOINED_SPACES = 1000;
/** The owner counts. */
export const MAX_MEMBERS_PER_SPACE = 100;

/** How long a deleted record can be restored. */
export const TOMBSTONE_RETENTION_MS = 30 * 86_400_000;
