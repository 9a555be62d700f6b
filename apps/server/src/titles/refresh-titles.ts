import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { CoreServices } from '../services.ts';

const LOADER_PATH = fileURLToPath(new URL('./loader/main.ts', import.meta.url));

/** Sundays at 03:40 UTC. */
export const TITLE_REFRESH_SCHEDULE = '40 3 * * 0 refresh-titles ?max=3';

/** Runs the loader in a child process, because its decompression would stall this one's requests. */
export async function refreshTitles({ settings, logger }: CoreServices, signal?: AbortSignal): Promise<void> {
  await promisify(execFile)(process.execPath, [LOADER_PATH], {
    signal,
    env: {
      ...process.env,
      DATABASE_URL: settings.databaseUrl,
      OMDB_URL: settings.titleSources.omdb,
      TVMAZE_API_URL: settings.titleSources.tvmazeApi,
      TVMAZE_IMAGES_URL: settings.titleSources.tvmazeImages,
    },
  });
  logger.info('Title catalogue refreshed');
}
