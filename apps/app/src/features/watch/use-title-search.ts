import { MIN_TITLE_QUERY_LENGTH, type TitleKind, type TitleSummary } from '@all-one/domain/titles';
import { useEffect, useState } from 'react';
import useSWR, { type SWRConfiguration } from 'swr';
import { useIsOffline, useServices } from '../../services';

const DEBOUNCE_MS = 400;

/** A request is sent only when the user asks for something, and a failure waits for "Try again". */
export const CATALOG_REQUEST_OPTIONS = {
  dedupingInterval: 0,
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  shouldRetryOnError: false,
} satisfies SWRConfiguration;

export type TitleSearch =
  | { readonly status: 'idle' | 'offline' }
  | { readonly status: 'failed'; readonly retry: () => void }
  /** While it is loading, `results` are those of the previous query. */
  | { readonly status: 'loading' | 'done'; readonly results: readonly TitleSummary[] };

export function useTitleSearch(text: string, kind: TitleKind | undefined): TitleSearch {
  const { titleCatalog } = useServices();
  const isOffline = useIsOffline();
  const query = text.trim();
  const isSearchable = query.length >= MIN_TITLE_QUERY_LENGTH;
  const [sent, setSent] = useState<{ query: string; kind: TitleKind | undefined } | null>(null);

  useEffect(() => {
    if (isOffline) return;
    const timeout = setTimeout(() => setSent(isSearchable ? { query, kind } : null), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [query, kind, isSearchable, isOffline]);

  const { data, error, isValidating, mutate } = useSWR(
    sent && { resource: 'title-search', ...sent },
    (request) => titleCatalog.search(request.query, request.kind),
    { ...CATALOG_REQUEST_OPTIONS, keepPreviousData: true },
  );

  // A search that was sent before the connection dropped ends in its own result or failure.
  const isSent = sent?.query === query && sent.kind === kind;
  if (isOffline && !isSent) return { status: 'offline' };
  if (!isSearchable) return { status: 'idle' };
  const results = sent && !error ? (data ?? []) : [];
  if (!isSent || isValidating) return { status: 'loading', results };
  return error ? { status: 'failed', retry: () => void mutate() } : { status: 'done', results };
}
