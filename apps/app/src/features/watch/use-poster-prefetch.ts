import { listUpNext, type WatchItem } from '@all-one/domain/watch';
import { Image } from 'expo-image';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { useIsOffline, useServices } from '../../services';
import { isServerPoster } from '../../ui/watch/poster';

const MAX_PREFETCH_COUNT = 200;

// Low, so that the posters on screen and the sync requests are not queued behind these.
const limitConcurrency = pLimit(2);
const requestedUrls = new Set<string>();

async function prefetchPoster(url: string): Promise<void> {
  if (requestedUrls.has(url)) return;
  requestedUrls.add(url);
  const isCached = await limitConcurrency(() => Image.prefetch(url, 'disk'));
  if (!isCached) requestedUrls.delete(url);
}

/** Caches the posters of "Up next", so that rows not yet scrolled to have theirs offline. */
export function usePosterPrefetch(items: readonly WatchItem[] | undefined): void {
  const { resolveUrl } = useServices();
  const isOffline = useIsOffline();
  useEffect(() => {
    if (!items || isOffline) return;
    for (const { posterUrl } of listUpNext(items).slice(0, MAX_PREFETCH_COUNT)) {
      if (isServerPoster(posterUrl)) void prefetchPoster(resolveUrl(posterUrl));
    }
  }, [items, isOffline, resolveUrl]);
}
