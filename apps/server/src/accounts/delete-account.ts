import { getSpaceOwnerId } from '@all-one/sync';
import type { CoreServices } from '../services.ts';
import { buildErasedCopy } from '../social/profile-copy.ts';
import { selectRecords } from '../sync/record-table.ts';
import { runWrite } from '../sync/space-writer.ts';
import { lockProfileCopies } from './profile-copies.ts';
import { deleteCodes } from './send-code.ts';
import type { Session } from './session.ts';

/** Removes what the user owns, and their name from what they added to other people's items. */
export async function deleteAccount(services: CoreServices, { userId, email }: Session): Promise<void> {
  await runWrite(services, async (writer) => {
    const { database } = writer;
    const profileCopies = await lockProfileCopies(writer, userId);
    const spaceIds = [userId, ...profileCopies.map(({ spaceId }) => spaceId)];

    const contributions = await selectRecords(database)
      .where('space_id', 'in', spaceIds)
      .where('added_by', '=', userId)
      .execute();
    await writer.writeRecords(
      contributions
        .filter(({ spaceId }) => getSpaceOwnerId(spaceId) !== userId)
        .map((record) => ({ ...record, addedBy: null })),
    );
    // Writing to the user's own shared spaces too notifies the collaborators who are about to lose them.
    await writer.writeRecords(profileCopies.map(buildErasedCopy));

    await deleteCodes(database, email);
    await database.deleteFrom('user').where('id', '=', userId).execute();
  });
  services.bus.publish('sessions-revoked', [userId]);
}
