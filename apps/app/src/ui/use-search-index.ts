import type { ModuleName } from '@all-one/domain/modules';
import { startIndexing, type SearchIndex } from '@all-one/domain/search';
import { startTransition, useEffect, useState } from 'react';
import { useSession, useToday } from '../services';
import { useFormatter } from './formatter-context';

/** The index of `modules`, which grows while their records load. Throws if loading failed. */
export function useSearchIndex(modules: readonly ModuleName[] | undefined): SearchIndex {
  const { store } = useSession();
  const { separators } = useFormatter();
  const today = useToday();
  const [index, setIndex] = useState<SearchIndex>({ segments: [], isComplete: false });
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    const onChange = (nextIndex: SearchIndex): void => startTransition(() => setIndex(nextIndex));
    return modules && startIndexing(store, { modules, today, separators, onChange, onError: setError });
  }, [store, modules, today, separators]);

  if (error) throw error;
  return index;
}
