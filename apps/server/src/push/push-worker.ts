import type { Runner } from 'graphile-worker';
import { startRunner } from '../jobs/worker.ts';
import type { CoreServices } from '../services.ts';
import { checkReceipts } from './delivery.ts';
import type { PushEvent } from './push-events.ts';
import { sendPush } from './send-push.ts';

/** Push has its own runner, so that a hanging push service cannot occupy the workers that send mail. */
export async function startPushWorker(core: CoreServices): Promise<Runner | null> {
  const { pushClient } = core;
  if (!pushClient) return null;
  const services = { ...core, pushClient };
  return startRunner(core, {
    taskList: {
      'send-push': (event) => sendPush(services, event as PushEvent),
      'check-push-receipts': () => checkReceipts(services),
    },
    crontab: '*/15 * * * * check-push-receipts ?max=1',
  });
}
