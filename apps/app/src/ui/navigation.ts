import type { RecordRef } from '@all-one/sync';
import { router, useLocalSearchParams } from 'expo-router';

/** Goes to Home when a link or a reload has left no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens the screen at `pathname` for one record, which it reads with `useRecordParams`. */
export function openRecord(
  pathname: string,
  { spaceId, id }: RecordRef,
  extraParams?: Record<string, string>,
): void {
  router.navigate({ pathname, params: { spaceId, id, ...extraParams } });
}

export function useRecordParams(): RecordRef | null {
  const { spaceId, id } = useLocalSearchParams();
  return typeof spaceId === 'string' && typeof id === 'string' ? { spaceId, id } : null;
}

/** Returns a parameter of the address if `valueType` allows it. Anyone can type an address. */
export function useValidParam<Value>(
  name: string,
  valueType: { allows: (value: unknown) => value is Value },
): Value | undefined {
  const value: unknown = useLocalSearchParams()[name];
  return valueType.allows(value) ? value : undefined;
}
