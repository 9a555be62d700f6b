import { type } from 'arktype';
import { compareStrings, findLastUpTo } from '../collections.ts';
import type { Entity } from '../entity.ts';
import { generateId } from '../ids.ts';
import { BUILT_IN_INDEXES, DELETED_AT_INDEX, getIndexKey, type KeyFilter } from '../query.ts';
import { isLive, type StoredRecord } from '../record.ts';
import { parseStoredValue } from './stored-values.ts';

// IndexedDB costs about the same per value whatever its size, so records are stored in pages.
const MAX_PAGE_SIZE = 256;
/** With more keys than this, a filter is searched instead of scanned. */
const MAX_SCANNED_KEY_COUNT = 16;

type KeyRange = readonly [min: string, max: string];

/** What is known of a page without loading it. */
export const pageHeaderType = type({
  pageId: 'string',
  spaceId: 'string',
  entity: 'string',
  /** The page holds the ids from this one up to the next page's `firstId`. */
  firstId: 'string',
  /** Changes with every write, which tells another tab to reload the page. */
  revision: 'string',
  liveCount: 'number',
  /** Per index, the range of the page's keys, or null if it has none. */
  keyRanges: type.object.as<Readonly<Record<string, KeyRange | null>>>(),
});

export type PageHeader = Readonly<typeof pageHeaderType.infer>;

/** A run of one entity's records in one space. */
export interface Page {
  header: PageHeader;
  /** By id. Undefined until loaded. */
  records: Map<string, StoredRecord> | undefined;
}

export function createEmptyPage(spaceId: string, entity: string): Page {
  return {
    header: { pageId: generateId(), spaceId, entity, firstId: '', revision: '', liveCount: 0, keyRanges: {} },
    records: new Map(),
  };
}

// A query for years of sets has thousands of keys, and is checked against each of hundreds of pages.
const sortedKeysCache = new WeakMap<readonly string[], readonly string[]>();

function hasKeyInRange(keys: readonly string[], [min, max]: KeyRange): boolean {
  if (keys.length <= MAX_SCANNED_KEY_COUNT) return keys.some((key) => key >= min && key <= max);
  const sortedKeys = sortedKeysCache.get(keys) ?? [...keys].sort();
  sortedKeysCache.set(keys, sortedKeys);
  const key = findLastUpTo(sortedKeys, max, (candidate) => candidate);
  return key !== undefined && key >= min;
}

/** False only if no record of the page can match `filter`. */
export function mayMatch({ keyRanges }: PageHeader, filter: KeyFilter | undefined): boolean {
  const range = filter && keyRanges[filter.index];
  // A page written before an index was declared has no range for it.
  if (!filter || range === undefined) return true;
  if (range === null) return false;
  const [min, max] = range;
  return 'keys' in filter ? hasKeyInRange(filter.keys, range) : filter.from <= max && filter.to >= min;
}

function computeKeyRange(
  entity: Entity | undefined,
  index: string,
  records: readonly StoredRecord[],
): KeyRange | null {
  let range: [string, string] | null = null;
  for (const record of records) {
    const key = getIndexKey(entity, index, record);
    if (key === null) continue;
    range ??= [key, key];
    if (key < range[0]) range[0] = key;
    if (key > range[1]) range[1] = key;
  }
  return range;
}

/** Returns the pages, with fresh headers, that replace `header`'s page: several if it has overflowed. */
export function rebuildPage(
  entity: Entity | undefined,
  header: PageHeader,
  records: Iterable<StoredRecord>,
): Page[] {
  const sortedRecords = [...records].sort((left, right) => compareStrings(left.id, right.id));
  const pageSize = Math.ceil(sortedRecords.length / Math.ceil(sortedRecords.length / MAX_PAGE_SIZE));
  const indexNames = [...BUILT_IN_INDEXES, DELETED_AT_INDEX, ...Object.keys(entity?.indexes ?? {})];
  const pages: Page[] = [];
  for (let offset = 0; offset < sortedRecords.length; offset += pageSize) {
    const pageRecords = sortedRecords.slice(offset, offset + pageSize);
    const keyRanges = Object.fromEntries(
      indexNames.map((index) => [index, computeKeyRange(entity, index, pageRecords)]),
    );
    const identity = offset === 0 ? {} : { pageId: generateId(), firstId: pageRecords[0]!.id };
    const liveCount = pageRecords.filter(isLive).length;
    pages.push({
      header: { ...header, ...identity, revision: generateId(), liveCount, keyRanges },
      records: new Map(pageRecords.map((record) => [record.id, record])),
    });
  }
  return pages;
}

type RecordTuple = [
  id: string,
  parentId: StoredRecord['parentId'],
  fields: StoredRecord['fields'],
  stamps: StoredRecord['stamps'],
  addedBy: StoredRecord['addedBy'],
  deletionMark: StoredRecord['deletionMark'],
  deletedAt: StoredRecord['deletedAt'],
];

const RECORD_TUPLE_LENGTH: RecordTuple['length'] = 7;

// A shallow check, because opening a screen runs it on every record that it loads.
function isRecordTuples(value: unknown): value is RecordTuple[] {
  return (
    Array.isArray(value) &&
    value.every((tuple) => Array.isArray(tuple) && tuple.length >= RECORD_TUPLE_LENGTH)
  );
}

export function encodeRecords(records: Iterable<StoredRecord>): string {
  return JSON.stringify(
    Array.from(records, ({ id, parentId, fields, stamps, addedBy, deletionMark, deletedAt }): RecordTuple => [
      id,
      parentId,
      fields,
      stamps,
      addedBy,
      deletionMark,
      deletedAt,
    ]),
  );
}

/** Throws a `DamagedStorageError` if `json` is missing or malformed. */
export function decodeRecords(
  { spaceId, entity }: PageHeader,
  json: string | undefined,
): Map<string, StoredRecord> {
  const tuples = parseStoredValue('page', json, isRecordTuples);
  return new Map(
    tuples.map(([id, parentId, fields, stamps, addedBy, deletionMark, deletedAt]) => [
      id,
      { spaceId, entity, id, parentId, fields, stamps, addedBy, deletionMark, deletedAt },
    ]),
  );
}
