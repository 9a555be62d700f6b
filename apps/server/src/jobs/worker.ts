import {
  Logger,
  run,
  type JobHelpers,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import { sendCode } from '../accounts/send-code.ts';
import type { CoreServices, Services } from '../services.ts';
import { refreshTitles, TITLE_REFRESH_SCHEDULE } from '../titles/refresh-titles.ts';
import { deleteFailedJobs } from './delete-failed-jobs.ts';
import { eraseExpiredData } from './erase-expired-data.ts';
import type { JobPayloads } from './queue.ts';

type JobHandlers = {
  [Name in keyof JobPayloads]: (payload: JobPayloads[Name], helpers: JobHelpers) => Promise<void>;
};

/** Runs jobs until the runner is stopped. */
export async function startRunner(
  services: CoreServices,
  tasks: Pick<RunnerOptions, 'taskList' | 'crontab'>,
): Promise<Runner> {
  const runner = await run({
    pgPool: services.pool,
    concurrency: 4,
    noHandleSignals: true,
    // Its own log lines quote error messages, which may hold an address.
    logger: new Logger(() => () => {}),
    ...tasks,
  });
  runner.events.on('job:error', ({ job, error }) =>
    services.logger.warn({ err: error, job: job.task_identifier }, 'Job failed'),
  );
  runner.events.on('job:failed', ({ job, error }) =>
    services.errorReporter.reportError(error, { route: job.task_identifier }),
  );
  return runner;
}

/** Runs every job but those of push, which has a runner of its own. */
export function startWorker(services: Services): Promise<Runner> {
  const handlers: Omit<JobHandlers, 'send-push'> = {
    'send-code': ({ email, purpose }) => sendCode(services, email, purpose),
    'erase-expired-data': async () => {
      await eraseExpiredData(services);
      await deleteFailedJobs(services.pool);
    },
    'refresh-titles': (_payload, { abortSignal }) => refreshTitles(services, abortSignal),
  };
  const schedules = ['17 * * * * erase-expired-data ?max=1'];
  if (services.settings.refreshesTitlesWeekly) schedules.push(TITLE_REFRESH_SCHEDULE);
  return startRunner(services, {
    taskList: handlers as TaskList,
    crontab: schedules.join('\n'),
  });
}
