import { setTimeout as sleep } from 'node:timers/promises';
import type { Updateable } from 'kysely';
import type { Tables } from '../db/tables.ts';
import type { CoreServices } from '../services.ts';
import { downloadPoster, POSTER_TIMEOUT_MS, type PosterImage } from './download-poster.ts';
import { getImageBaseUrl } from './sources.ts';
import type { TitleRow } from './title-table.ts';

/** A claim expires, so that a process that crashes during a fetch does not block the poster. */
const CLAIM_DURATION_MS = POSTER_TIMEOUT_MS + 2000;
const RETRY_DELAY_MS = 60 * 60 * 1000;
const POLL_INTERVAL_MS = 100;

type PosterRow = Tables['posters'];

function findPosterRow({ database }: CoreServices, externalId: string): Promise<PosterRow | undefined> {
  return database.selectFrom('posters').selectAll().where('external_id', '=', externalId).executeTakeFirst();
}

/** Resolves with true for exactly one of any concurrent callers, in any server process. */
async function claimFetch(
  { database, getTime }: CoreServices,
  externalId: string,
  path: string,
): Promise<boolean> {
  const claim = {
    source_path: path,
    status: 'fetching',
    retry_at: new Date(getTime() + CLAIM_DURATION_MS),
  } as const;
  const claimedRow = await database
    .insertInto('posters')
    .values({ external_id: externalId, ...claim })
    .onConflict((conflict) =>
      conflict
        .column('external_id')
        .doUpdateSet(claim)
        .where((where) =>
          where('posters.retry_at', '<=', new Date(getTime())).or('posters.source_path', '!=', path),
        ),
    )
    .returning('external_id')
    .executeTakeFirst();
  return claimedRow !== undefined;
}

async function fetchAndStore(
  services: CoreServices,
  externalId: string,
  baseUrl: string,
  path: string,
): Promise<void> {
  let outcome: Updateable<PosterRow>;
  try {
    const { contentType, content } = await downloadPoster(baseUrl, path);
    outcome = { status: 'stored', content_type: contentType, content, retry_at: null };
  } catch (error) {
    services.logger.info({ err: error }, 'Poster download failed');
    outcome = { status: 'failed', retry_at: new Date(services.getTime() + RETRY_DELAY_MS) };
  }
  await services.database.updateTable('posters').set(outcome).where('external_id', '=', externalId).execute();
}

async function waitForFetch(services: CoreServices, externalId: string): Promise<PosterRow | undefined> {
  for (let waitedMs = 0; ; waitedMs += POLL_INTERVAL_MS) {
    const row = await findPosterRow(services, externalId);
    if (row?.status !== 'fetching' || waitedMs >= CLAIM_DURATION_MS) return row;
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Resolves with the title's artwork, fetching it on first use, or with null if there is none to be had. */
export async function getPosterImage(services: CoreServices, title: TitleRow): Promise<PosterImage | null> {
  const { external_id: externalId, poster_path: path } = title;
  const baseUrl = getImageBaseUrl(services.settings.titleSources, title.source);
  if (baseUrl === null || path === null) return null;

  let row = await findPosterRow(services, externalId);
  if (row?.status !== 'stored' || row.source_path !== path) {
    if (await claimFetch(services, externalId, path))
      await fetchAndStore(services, externalId, baseUrl, path);
    row = await waitForFetch(services, externalId);
  }
  return row?.content && row.content_type ? { contentType: row.content_type, content: row.content } : null;
}
