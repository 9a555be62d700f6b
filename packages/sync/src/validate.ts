import type { Entity, ValidationResult } from './entity.ts';
import { MAX_NESTING_DEPTH, MAX_OPERATIONS_PER_TRANSACTION, MAX_TRANSACTION_LENGTH } from './limits.ts';
import { operationType, type Operation } from './protocol.ts';
import type { Fields } from './record.ts';
import { assertWithinLimit, RejectionError } from './rejection.ts';
import type { Schema } from './schema.ts';

// PostgreSQL's JSON functions refuse NUL and lone surrogates. With the `u` flag, a valid pair does not match.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
// The server's JSON parser refuses a whole request that has one of these, which would block the queue.
const FORBIDDEN_KEYS = ['__proto__', 'prototype'];

function isStorable(value: unknown, depth: number): boolean {
  if (typeof value === 'string') return !UNSTORABLE_CHARACTER.test(value);
  if (typeof value === 'number') return Number.isFinite(value);
  if (typeof value !== 'object' || value === null) return true;
  if (depth >= MAX_NESTING_DEPTH) return false;
  for (const key of Object.keys(value)) {
    if (FORBIDDEN_KEYS.includes(key) || UNSTORABLE_CHARACTER.test(key)) return false;
    if (!isStorable((value as Fields)[key], depth + 1)) return false;
  }
  return true;
}

/** Checks all that can be checked of a transaction without reading a record. */
export function parseOperations(schema: Schema, candidates: readonly unknown[]): Operation[] {
  assertWithinLimit('operations in a transaction', candidates.length, MAX_OPERATIONS_PER_TRANSACTION);
  const operations = candidates.map((candidate, index) => {
    if (!isStorable(candidate, 0) || !operationType.allows(candidate)) {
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
  const jsonLength = JSON.stringify(operations).length;
  assertWithinLimit('characters of JSON in a transaction', jsonLength, MAX_TRANSACTION_LENGTH);
  return operations;
}

/**
 * An entity's rule that throws would otherwise fail the whole request, on every retry. An index
 * function that throws would stop every member's device from storing its download.
 */
function runEntityRules(entity: Entity, fields: Fields): ValidationResult<object> {
  try {
    const result = entity.validateFields(fields);
    if (!result.issues) for (const getKey of Object.values(entity.indexes)) getKey(result.values as Fields);
    return result;
  } catch {
    throw new RejectionError('invalid', `A rule or index of "${entity.name}" failed on the given fields`);
  }
}

/** Returns `current` with `changes` applied. Fields of `current` from a newer release are kept. */
export function mergeValidFields(entity: Entity, current: Fields, changes: Fields): Fields {
  if (Object.keys(changes).some((name) => !entity.fieldNames.has(name))) {
    throw new RejectionError('invalid', `Operation sets a field that "${entity.name}" does not declare`);
  }
  const result = runEntityRules(entity, { ...current, ...changes });
  if (result.issues) {
    const fieldNames = result.issues.map(({ field }) => field).join(', ');
    throw new RejectionError('invalid', `Invalid fields of "${entity.name}": ${fieldNames}`);
  }
  return { ...current, ...result.values };
}
