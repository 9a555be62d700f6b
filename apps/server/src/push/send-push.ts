import { getMuteRef, getSharedItemKind, muteEntity } from '@all-one/domain/notifications';
import { isLive } from '@all-one/sync';
import { fetchRecords } from '../sync/record-table.ts';
import type { Database } from '../db/database.ts';
import { claimRecipients, releaseRecipients } from './cooldowns.ts';
import { sendMessages, type DeliveryServices, type PushMessage } from './delivery.ts';
import { describeEvent, type PushContent } from './push-content.ts';
import type { PushEvent } from './push-events.ts';
import { listRecipientDevices, type PushDevice } from './push-tokens.ts';

/** A mute silences changes only: being added to the item again is still announced. */
async function listUnmutedUserIds(
  database: Database,
  event: PushEvent,
  devices: readonly PushDevice[],
): Promise<string[]> {
  const userIds = new Set(devices.map(({ userId }) => userId));
  if (event.type !== 'change') return [...userIds];
  const keys = [...userIds].map((userId) => ({
    ...getMuteRef(userId, event.spaceId),
    entity: muteEntity.name,
  }));
  for (const mute of await fetchRecords(database, 'id', keys)) {
    if (isLive(mute) && mute.fields.isMuted) userIds.delete(mute.spaceId);
  }
  return [...userIds];
}

function buildAlerts(content: PushContent, devices: readonly PushDevice[]): PushMessage[] {
  return devices.map(({ token }) => ({ ...content, to: token, sound: 'default', priority: 'high' }));
}

/** Only a message with nothing to display starts a closed app's background task. */
function buildSyncRequests({ data }: PushContent, devices: readonly PushDevice[]): PushMessage[] {
  return devices.map(({ token }) => ({ to: token, data, contentAvailable: true, priority: 'normal' }));
}

export async function sendPush(services: DeliveryServices, event: PushEvent): Promise<void> {
  const { database, getTime } = services;
  const devices = await listRecipientDevices(database, event, getTime());
  const content = devices.length > 0 && (await describeEvent(database, event));
  if (!content) return;

  const unmutedIds = await listUnmutedUserIds(database, event, devices);
  const recipientIds = await claimRecipients(database, { ...event, recipientIds: unmutedIds }, getTime());
  const alertedDevices = devices.filter(({ userId }) => recipientIds.includes(userId));
  // Reminders must follow every change, so neither a mute nor a burst suppresses these.
  const syncedDevices = getSharedItemKind(event.spaceId).hasReminders ? devices : [];
  try {
    await sendMessages(services, [
      ...buildAlerts(content, alertedDevices),
      ...buildSyncRequests(content, syncedDevices),
    ]);
  } catch (error) {
    await releaseRecipients(database, { ...event, recipientIds });
    throw error;
  }
}
