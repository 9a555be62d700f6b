export const MAX_OPERATIONS_PER_TRANSACTION = 1000;
/** In UTF-16 code units of JSON. */
export const MAX_TRANSACTION_LENGTH = 500_000;
export const MAX_TRANSACTIONS_PER_REQUEST = 1000;
/** Holds MAX_TRANSACTION_LENGTH code units at 3 bytes each, plus the cursors. */
export const MAX_REQUEST_BYTES = 2 * 1024 * 1024;
export const MAX_RECORDS_PER_RESPONSE = 2500;
