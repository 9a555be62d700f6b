import type { Runner, Task } from 'graphile-worker';
import { startRunner } from '../jobs/worker.ts';
import type { CoreServices } from '../services.ts';
import { checkReceipts } from './delivery.ts';
import type { PushEvent } from './push-events.ts';
import { sendPush } from './send-push.ts';

/** Push has its own runner, so that a hanging push service cannot occupy the workers that send mail. */
export async function startPushWorker(core: CoreServices): Promise<Runner | null> {
  const { pushClient, logger } = core;
  if (!pushClient) return null;
  const services = { ...core, pushClient };

  const runSendPush: Task = async (event, { job }) => {
    try {
      await sendPush(services, event as PushEvent);
    } catch (error) {
      // The queue would keep a job that fails its last attempt, and the user ids in it, for ever.
      if (job.attempts < job.max_attempts) throw error;
      logger.warn({ err: error }, 'Push job abandoned after its last attempt');
    }
  };
  return startRunner(core, {
    taskList: { 'send-push': runSendPush, 'check-push-receipts': () => checkReceipts(services) },
    crontab: '*/15 * * * * check-push-receipts ?max=1',
  });
}
