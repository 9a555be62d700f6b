import type { Entity } from './entity.ts';
import { MAX_OPERATIONS_PER_TRANSACTION, MAX_TRANSACTION_LENGTH } from './limits.ts';
import { operationType, type Operation } from './protocol.ts';
import type { Fields } from './record.ts';
import { RejectionError } from './rejection.ts';
import type { Schema } from './schema.ts';

const MAX_NESTING_DEPTH = 8;
// PostgreSQL's jsonb refuses NUL and lone surrogates. With the `u` flag, a valid pair does not match.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

function isStorable(value: unknown, depth: number): boolean {
  if (typeof value === 'string') return !UNSTORABLE_CHARACTER.test(value);
  if (typeof value === 'number') return Number.isFinite(value);
  if (typeof value !== 'object' || value === null) return true;
  if (depth >= MAX_NESTING_DEPTH) return false;
  return Object.entries(value).every(
    ([key, child]) => isStorable(key, depth) && isStorable(child, depth + 1),
  );
}

/** Checks all that can be checked of a transaction without reading a record. */
export function parseOperations(schema: Schema, candidates: readonly unknown[]): Operation[] {
  if (candidates.length > MAX_OPERATIONS_PER_TRANSACTION) {
    throw new RejectionError(
      'limit-exceeded',
      `Transaction has ${candidates.length} operations; the limit is ${MAX_OPERATIONS_PER_TRANSACTION}`,
    );
  }
  const operations = candidates.map((candidate, index) => {
    if (!operationType.allows(candidate) || !isStorable(candidate, 0)) {
      throw new RejectionError('invalid', `Operation at index ${index} is malformed`);
    }
    const entity = schema.findEntity(candidate.entity);
    if (!entity) throw new RejectionError('invalid', `Operation at index ${index} names an unknown entity`);
    if (entity.serverManaged && candidates.length > 1) {
      throw new RejectionError(
        'invalid',
        `An operation on "${entity.name}" must be alone in its transaction`,
      );
    }
    return candidate;
  });
  if (JSON.stringify(operations).length > MAX_TRANSACTION_LENGTH) {
    throw new RejectionError(
      'limit-exceeded',
      `Transaction exceeds ${MAX_TRANSACTION_LENGTH} characters of JSON`,
    );
  }
  return operations;
}

/** Returns `current` with `changes` applied. Fields of `current` from a newer release are kept. */
export function mergeValidFields(entity: Entity, current: Fields, changes: Fields): Fields {
  if (Object.keys(changes).some((name) => !entity.fieldNames.has(name))) {
    throw new RejectionError('invalid', `Operation sets a field that "${entity.name}" does not declare`);
  }
  const result = entity.validateFields({ ...current, ...changes });
  if (result.issues) {
    const fieldNames = result.issues.map(({ field }) => field).join(', ');
    throw new RejectionError('invalid', `Invalid fields of "${entity.name}": ${fieldNames}`);
  }
  return { ...current, ...result.values };
}
