import type { Entity, Fields, FieldsOf } from '@all-one/sync';
import { ImportError } from '../import-error.ts';

/** Drops a row's metadata. */
export function pickFields<E extends Entity>(entity: E, row: FieldsOf<E>): FieldsOf<E> {
  const fields: Record<string, unknown> = {};
  for (const name of entity.fieldNames) if (name in row) fields[name] = (row as Fields)[name];
  return fields;
}

export function validateFields(entity: Entity, fields: object): void {
  const issue = entity.validateFields(fields).issues?.[0];
  if (issue) throw new ImportError(`Its ${issue.field} is missing, too large or not valid.`);
}
