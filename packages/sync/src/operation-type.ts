import { type } from 'arktype';
import { RECORD_ID_PATTERN, SPACE_ID_PATTERN } from './ids.ts';

const recordIdType = type(RECORD_ID_PATTERN);
const fieldsType = type('Record<string, unknown>');
const targetType = type({ entity: 'string <= 40', spaceId: SPACE_ID_PATTERN, id: recordIdType });

const createOperationType = targetType.merge({
  type: "'update'",
  mode: "'create'",
  parentId: recordIdType.or('null'),
  fields: fieldsType,
  /** The app made this record on its own initiative, so it never revives a tombstone. */
  'automatic?': 'true',
  /** Set by the store when the device had already seen this id deleted. */
  'revive?': 'true',
});
const editOperationType = targetType.merge({ type: "'update'", mode: "'edit'", fields: fieldsType });
const restoreOperationType = targetType.merge({ type: "'update'", mode: "'restore'" });
const eraseOperationType = targetType.merge({ type: "'update'", mode: "'erase'" });
const deleteOperationType = targetType.merge({
  type: "'delete'",
  /** The delete applies only while the record's fields have these values. */
  'condition?': fieldsType,
  /** Erases the content at once, leaving nothing to restore. Honoured for the owner only. */
  'purge?': 'true',
});
const linkOperationType = targetType.merge({
  type: "'link'",
  field: 'string <= 40',
  targetId: recordIdType.or('null'),
});

export const operationType = type.or(
  createOperationType,
  editOperationType,
  restoreOperationType,
  eraseOperationType,
  deleteOperationType,
  linkOperationType,
);

export type CreateOperation = typeof createOperationType.infer;
export type DeleteOperation = typeof deleteOperationType.infer;
export type Operation = typeof operationType.infer;
