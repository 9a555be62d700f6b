import { getPushPath, pushDataType } from '@all-one/domain/notifications';
import type { LocalServer } from './local-server.ts';

const POLL_INTERVAL_MS = 500;

/**
 * A browser has no push token, so this gives each signed-in user a simulated one, and prints every
 * notification with the link that a tap would open. Returns the function that stops it.
 */
export function startPrintingPushes(
  { services, pushReceiver }: LocalServer,
  appUrl: string,
  printLine: (line: string) => void,
): () => void {
  pushReceiver.onMessage = ({ to, title, body, data }) => {
    const device = to.replace(/^\w+\[(.*)\]$/, '$1');
    const link = appUrl + getPushPath(pushDataType.assert(data));
    printLine(title ? `Push to ${device}: ${title}: ${body}\n  ${link}` : `Background push to ${device}`);
  };
  const timer = setInterval(() => {
    services.pool
      .query(
        `insert into push_tokens (token, session_id)
         select 'ExponentPushToken[@' || handle || ']', id from "session" join profiles on user_id = "userId"
         on conflict do nothing`,
      )
      .catch((error: unknown) =>
        services.logger.warn({ err: error }, 'Simulated push tokens were not stored'),
      );
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
