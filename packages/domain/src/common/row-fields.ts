import type { Entity, Fields, FieldsOf } from '@all-one/sync';

/** Drops a row's metadata. A copy that starts from this also keeps fields that are declared later. */
export function pickFields<E extends Entity>(entity: E, row: FieldsOf<E>): FieldsOf<E> {
  const fields: Record<string, unknown> = {};
  for (const name of entity.fieldNames) if (name in row) fields[name] = (row as Fields)[name];
  return fields;
}
