import type { Profile } from '@all-one/domain/social';
import type { Database } from '../db/database.ts';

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
