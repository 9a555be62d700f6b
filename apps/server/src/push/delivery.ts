import { groupBy } from '@all-one/sync';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { sql } from 'kysely';
import type { CoreServices } from '../services.ts';
import type { PushClient } from './push-client.ts';
import { deleteTokens } from './push-tokens.ts';

/** Expo advises reading a receipt 15 minutes after the send, and clears it after 24 hours. */
export const RECEIPT_DELAY_MS = 15 * 60_000;
const RECEIPT_LIFETIME_MS = 86_400_000;

export interface DeliveryServices extends Pick<CoreServices, 'database' | 'getTime' | 'logger'> {
  readonly pushClient: PushClient;
}

export interface PushMessage extends ExpoPushMessage {
  readonly to: string;
}

interface Outcome {
  readonly token: string;
  readonly result: ExpoPushTicket | ExpoPushReceipt | undefined;
}

/** Drops dead tokens. Other errors are logged by code alone, because their messages quote the token. */
async function handleErrors(
  { database, logger }: DeliveryServices,
  outcomes: readonly Outcome[],
): Promise<void> {
  const deadTokens: string[] = [];
  for (const { token, result } of outcomes) {
    if (result?.status !== 'error') continue;
    if (result.details?.error === 'DeviceNotRegistered') deadTokens.push(token);
    else logger.warn({ code: result.details?.error }, 'Push message was not delivered');
  }
  await deleteTokens(database, deadTokens);
}

async function sendToDevice(
  services: DeliveryServices,
  token: string,
  messages: PushMessage[],
): Promise<void> {
  const tickets = await services.pushClient.sendPushNotificationsAsync(messages);
  const ticketIds = tickets.flatMap((ticket) => (ticket.status === 'ok' ? ticket.id : []));
  // Selecting from `push_tokens` skips a token whose user signed out during the request.
  await sql`
    insert into push_tickets (id, token, created_at)
    select unnest(${ticketIds}::text[]), token, ${new Date(services.getTime())} from push_tokens where token = ${token}
  `.execute(services.database);
  await handleErrors(
    services,
    tickets.map((result) => ({ token, result })),
  );
}

/**
 * Sends one request per device: Expo refuses a whole request that holds another project's token, and
 * any user could register one. Rejects only if every request failed, so that a retry repeats nothing.
 */
export async function sendMessages(
  services: DeliveryServices,
  messages: readonly PushMessage[],
): Promise<void> {
  if (messages.length === 0) return;
  const requests = [...groupBy(messages, ({ to }) => to)].map(([token, deviceMessages]) =>
    sendToDevice(services, token, deviceMessages),
  );
  const failures = (await Promise.allSettled(requests)).filter((result) => result.status === 'rejected');
  if (failures.length === requests.length) throw failures[0]!.reason;
  for (const { reason } of failures) services.logger.warn({ err: reason }, 'Push request failed');
}

/** Reads the receipts that are due, a page at a time. A ticket with no receipt yet is kept for the next run. */
export async function checkReceipts(services: DeliveryServices): Promise<void> {
  const { database, getTime, pushClient } = services;
  await database
    .deleteFrom('push_tickets')
    .where('created_at', '<', new Date(getTime() - RECEIPT_LIFETIME_MS))
    .execute();

  for (let lastId = ''; ;) {
    const tickets = await database
      .selectFrom('push_tickets')
      .select(['id', 'token'])
      .where('created_at', '<=', new Date(getTime() - RECEIPT_DELAY_MS))
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(Expo.pushNotificationReceiptChunkSizeLimit)
      .execute();
    if (tickets.length === 0) return;
    const receipts = await pushClient.getPushNotificationReceiptsAsync(tickets.map(({ id }) => id));
    await handleErrors(
      services,
      tickets.map(({ id, token }) => ({ token, result: receipts[id] })),
    );
    await database
      .deleteFrom('push_tickets')
      .where('id', '=', sql<string>`any(${Object.keys(receipts)})`)
      .execute();
    lastId = tickets.at(-1)!.id;
  }
}
