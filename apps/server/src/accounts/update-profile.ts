import type { ProfileFields } from '@all-one/domain/account';
import { isLive } from '@all-one/sync';
import pg from 'pg';
import type { CoreServices } from '../services.ts';
import { runWrite } from '../sync/space-writer.ts';
import { lockProfileCopies } from './profile-copies.ts';
import { createHandleTakenError } from './profiles.ts';

/** Changes the name and handle, also in the copies that friends and collaborators hold. */
export async function updateProfile(
  services: CoreServices,
  userId: string,
  fields: ProfileFields,
): Promise<void> {
  const { handle } = fields;
  const displayName = fields.displayName.trim();
  try {
    await runWrite(services, async (writer) => {
      const copies = await lockProfileCopies(writer, userId);
      await writer.database
        .updateTable('profiles')
        .set({ handle, display_name: displayName })
        .where('user_id', '=', userId)
        .execute();
      await writer.writeRecords(
        copies.filter(isLive).map((copy) => ({ ...copy, fields: { ...copy.fields, displayName, handle } })),
      );
    });
  } catch (error) {
    const isHandleTaken = error instanceof pg.DatabaseError && error.constraint === 'profiles_handle_key';
    throw isHandleTaken ? createHandleTakenError() : error;
  }
}
