import { randomUUID } from 'node:crypto';
import { waitUntil } from './device.ts';
import { sendRequest } from './server.ts';

export async function registerPushToken(server, user, token = `ExponentPushToken[${randomUUID()}]`) {
  const { status } = await sendRequest(server, 'POST', '/api/push-tokens', {
    token: user.token,
    body: { token },
  });
  if (status !== 200) throw new Error(`Token registration failed with status ${status}`);
  return token;
}

export async function listPushJobs({ services }) {
  await services.pushQueue.flushEvents();
  const { rows } = await services.pool.query(
    `select id, attempts, locked_at from graphile_worker.jobs where task_identifier = 'send-push'`,
  );
  return rows;
}

/** Runs the push jobs without their delay or back-off, until none is left. */
export function drainPushJobs(server) {
  return waitUntil(async () => {
    const jobs = await listPushJobs(server);
    // Workers skip a locked row, so a job that is already due is left alone.
    await server.services.pool.query(`
      select graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs where task_identifier = 'send-push' and run_at > now()),
        run_at => now()
      )
    `);
    return jobs.length === 0;
  }, 'the push jobs have run');
}

/** Returns every message that has reached `token` once the queue is empty. */
export async function listPushes(server, token) {
  await drainPushJobs(server);
  return server.pushReceiver.messages.filter(({ to }) => to === token);
}
