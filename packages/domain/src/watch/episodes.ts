import { editRecord, type Operation, type RecordRef } from '@all-one/sync';
import { watchItemEntity, type Episode } from './entities.ts';

export function formatEpisode({ season, episode }: Episode): string {
  return `S${season} E${episode}`;
}

export function getNextEpisode(lastEpisode: Episode | null): Episode {
  return { season: lastEpisode?.season ?? 1, episode: (lastEpisode?.episode ?? 0) + 1 };
}

export function getNextSeasonStart({ season }: Episode): Episode {
  return { season: season + 1, episode: 1 };
}

/** It writes the number, not an increment, so two people who log the same episode advance by one. */
export function setLastEpisode(item: RecordRef, lastEpisode: Episode | null): Operation[] {
  return [editRecord(watchItemEntity, item, { lastEpisode })];
}
