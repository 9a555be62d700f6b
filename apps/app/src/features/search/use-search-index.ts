import { startIndexing, type SearchIndex } from '@all-one/domain/search';
import { startTransition, useEffect, useState } from 'react';
import { useSession, useToday, useVisibleModules } from '../../services';
import { useFormatter } from '../../ui';

/** The index of the visible modules, which grows while their records load. Throws if loading failed. */
export function useSearchIndex(): SearchIndex {
  const { store } = useSession();
  const { separators } = useFormatter();
  const today = useToday();
  const modules = useVisibleModules();
  const [index, setIndex] = useState<SearchIndex>({ segments: [], isComplete: false });
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    const onChange = (nextIndex: SearchIndex): void => startTransition(() => setIndex(nextIndex));
    return modules && startIndexing(store, { modules, today, separators, onChange, onError: setError });
  }, [store, modules, today, separators]);

  if (error) throw error;
  return index;
}
