import { editRecord, type Operation } from '@all-one/sync';
import { type } from 'arktype';
import { createIntegerType, createNameType, normalizeText, noteType } from '../common/index.ts';
import {
  formatRuntime,
  hashTitle,
  MAX_RUNTIME_MINUTES,
  parseRuntime,
  titleKindType,
} from '../titles/index.ts';
import { containsTitle, type NewWatchItem } from './commands.ts';
import { watchItemEntity, type WatchItem } from './entities.ts';

/** What the user can type about a title. */
export const titleFormType = type({
  title: createNameType('Enter a title'),
  type: titleKindType,
  year: createIntegerType(1870, 2200).or('null').configure({ message: 'Enter a year, such as 1999' }),
  runtimeMinutes: createIntegerType(1, MAX_RUNTIME_MINUTES)
    .or('null')
    .configure({ message: 'Enter whole minutes, such as 104' }),
  note: noteType,
});

export type TitleFormValues = typeof titleFormType.infer;

function formatYear(year: number | null): string {
  return String(year ?? '');
}

function findExternalId(items: readonly WatchItem[], { title, type, year }: TitleFormValues): string {
  const sameTitle = items.find(
    (item) =>
      item.type === type &&
      item.year === formatYear(year) &&
      normalizeText(item.title) === normalizeText(title),
  );
  if (sameTitle) return sameTitle.externalId;

  // An item that was renamed still has the id derived from its first name.
  const derivedId = `manual-${type}-${year ?? 0}-${hashTitle(title).toString(36)}`;
  let externalId = derivedId;
  for (let suffix = 2; containsTitle(items, externalId); suffix += 1) externalId = `${derivedId}-${suffix}`;
  return externalId;
}

/**
 * Returns a title that the catalogue lacks. Its `externalId` is that of the item among `items` with the
 * same name, year and type, or else derives from those, so it is a duplicate exactly when it should be.
 */
export function buildManualTitle(items: readonly WatchItem[], values: TitleFormValues): NewWatchItem {
  const { year, runtimeMinutes, ...fields } = values;
  return {
    ...fields,
    externalId: findExternalId(items, values),
    year: formatYear(year),
    runtime: formatRuntime(runtimeMinutes),
  };
}

export function getTitleFormValues({ title, type, year, runtime, note }: WatchItem): TitleFormValues {
  return { title, type, year: Number(year) || null, runtimeMinutes: parseRuntime(runtime), note };
}

export function editTitle(item: WatchItem, changes: Partial<TitleFormValues>): Operation[] {
  const { year, runtimeMinutes, ...fields } = changes;
  return [
    editRecord(watchItemEntity, item, {
      ...fields,
      ...(year !== undefined && { year: formatYear(year) }),
      ...(runtimeMinutes !== undefined && { runtime: formatRuntime(runtimeMinutes) }),
    }),
  ];
}
