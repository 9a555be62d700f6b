import type { Entity, FieldsOf } from '@all-one/sync';
import { ImportError } from '../import-error.ts';

/** Drops a row's metadata. */
export function pickFields<E extends Entity>(entity: E, row: FieldsOf<E>): FieldsOf<E> {
  return Object.fromEntries(Object.entries(row).filter(([name]) => entity.fieldNames.has(name)));
}

export function validateFields(entity: Entity, fields: object): void {
  const issue = entity.validateFields(fields).issues?.[0];
  if (issue) throw new ImportError(`Its ${issue.field} is missing, too large or not valid.`);
}
