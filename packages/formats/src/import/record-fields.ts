import type { Entity } from '@all-one/sync';
import { ImportError } from '../import-error.ts';

export function validateFields(entity: Entity, fields: object): void {
  const issue = entity.validateFields(fields).issues?.[0];
  if (issue) throw new ImportError(`Its ${issue.field} is missing, too large or not valid.`);
}
