import { createInitialRecords, type Registration } from '@all-one/domain/account';
import { generateId } from '@all-one/sync';
import { hashPassword } from 'better-auth/crypto';
import type { CoreServices } from '../services.ts';
import { commitTransactions } from '../sync/commit-transactions.ts';
import { runWrite } from '../sync/space-writer.ts';
import { storePasswordHash } from './passwords.ts';
import { createHandleTakenError, findProfile } from './profiles.ts';

/** Completes sign-up in one transaction: the handle, the password, the private space and its records. */
export async function createProfile(
  services: CoreServices,
  userId: string,
  registration: Registration,
): Promise<void> {
  const passwordHash = registration.password && (await hashPassword(registration.password));
  await runWrite(services, async (writer) => {
    const insertedProfile = await writer.database
      .insertInto('profiles')
      .values({ user_id: userId, handle: registration.handle, display_name: registration.displayName.trim() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('user_id')
      .executeTakeFirst();
    if (!insertedProfile) {
      // A repeated or concurrent request changes neither the password nor the profile.
      if (await findProfile(writer.database, 'user_id', userId)) return;
      throw createHandleTakenError();
    }

    if (passwordHash) await storePasswordHash(writer.database, userId, passwordHash);
    await writer.createSpaces(userId, [userId]);
    const operations = createInitialRecords({ userId, generateId, getTime: services.getTime }, registration);
    const transactions = [{ id: generateId(), number: 0, stamp: services.getTime(), operations }];
    const [rejection] = (await commitTransactions(writer, [{ userId, transactions }])).flat();
    if (rejection) throw new Error(`Initial records were rejected: ${rejection.message}`);
  });
}
