import { createInitialRecords, type Registration } from '@all-one/domain/account';
import { generateId } from '@all-one/sync';
import { HttpError } from '../http/http-error.ts';
import type { CoreServices } from '../services.ts';
import { commitTransactions } from '../sync/commit-transactions.ts';
import { runWrite } from '../sync/space-writer.ts';

/** Completes sign-up: claims the handle, and creates the private space and the initial records. */
export function createProfile(
  services: CoreServices,
  userId: string,
  registration: Omit<Registration, 'password'>,
): Promise<void> {
  return runWrite(services, async (writer) => {
    const insertedProfile = await writer.database
      .insertInto('profiles')
      .values({ user_id: userId, handle: registration.handle, display_name: registration.displayName.trim() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('user_id')
      .executeTakeFirst();
    if (!insertedProfile) throw new HttpError(409, 'HANDLE_TAKEN', 'Handle belongs to another user');

    await writer.createSpaces(userId, [userId]);
    const operations = createInitialRecords({ userId, generateId, getTime: services.getTime }, registration);
    const [rejection] = await commitTransactions(writer, userId, [
      { id: generateId(), number: 0, stamp: services.getTime(), operations },
    ]);
    if (rejection) throw new Error(`Initial records were rejected: ${rejection.message}`);
  });
}
