import type { Profile } from '@all-one/domain/social';
import type { Database } from '../db/database.ts';
import { HttpError } from '../http/http-error.ts';

export function createHandleTakenError(): HttpError {
  return new HttpError(409, 'HANDLE_TAKEN', 'Handle belongs to another user');
}

export function findProfile(
  database: Database,
  column: 'user_id' | 'handle',
  value: string,
): Promise<Profile | undefined> {
  return database
    .selectFrom('profiles')
    .select(['user_id as id', 'display_name as displayName', 'handle'])
    .where(column, '=', value)
    .executeTakeFirst();
}
