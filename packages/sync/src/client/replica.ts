import { getParentKey } from '../apply.ts';
import { compareStrings, findLastUpTo, getOrInsert, groupBy, splitIntoChunks } from '../collections.ts';
import type { KeyFilter } from '../query.ts';
import type { RecordKey, RecordReader, RecordRef, StoredRecord } from '../record.ts';
import type { Schema } from '../schema.ts';
import { DamagedStorageError, type DeviceStorage, type StorageWrites } from './device-storage.ts';
import {
  createEmptyPage,
  decodeRecords,
  encodeRecords,
  mayMatch,
  pageHeaderType,
  rebuildPage,
  type Page,
} from './page.ts';
import { ignoreDamage, parseStoredValue } from './stored-values.ts';

const HEADER_PREFIX = 'header/';
const PAGE_PREFIX = 'page/';
/** Input is handled between two reads, so this bounds how long decoding blocks the screen. */
const MAX_PAGES_PER_READ = 10;

export interface PageSelector {
  readonly entity: string;
  readonly spaceId?: string;
  readonly filter?: KeyFilter;
}

function requireRecords({ header, records }: Page): Map<string, StoredRecord> {
  // "Not loaded" must never read as "absent".
  if (!records) throw new Error(`Page ${header.pageId} of "${header.entity}" was read before it was loaded`);
  return records;
}

/** Returns the page of `table`, sorted by `firstId`, whose id range covers `id`. */
function findCoveringPage(table: readonly Page[], id: string): Page | undefined {
  return findLastUpTo(table, id, (page) => page.header.firstId) ?? table[0];
}

/**
 * The records that the server has confirmed. Start-up reads only the page headers; a page is loaded
 * when its key ranges show that a query or a transaction needs it, and then stays in memory.
 */
export class Replica implements RecordReader {
  private readonly schema: Schema;
  private readonly storage: DeviceStorage;
  /** Entity name to space id to pages. */
  private tables = new Map<string, Map<string, Page[]>>();
  private isOpen = false;

  constructor(schema: Schema, storage: DeviceStorage) {
    this.schema = schema;
    this.storage = storage;
  }

  get pageCount(): number {
    return this.listAllPages().length;
  }

  /** Reads the headers, and after the first call also the pages that another tab has written. */
  async reloadHeaders(expectedCount: number): Promise<void> {
    const knownPages = new Map(this.listAllPages().map((page) => [page.header.revision, page]));
    const headers = (await this.storage.scanValues(HEADER_PREFIX)).map((json) =>
      parseStoredValue('page header', json, pageHeaderType.allows),
    );
    if (headers.length !== expectedCount)
      throw new DamagedStorageError(`Device store has ${headers.length} of ${expectedCount} page headers`);
    headers.sort((left, right) => compareStrings(left.firstId, right.firstId));
    const pages = headers.map((header) => knownPages.get(header.revision) ?? { header, records: undefined });
    if (this.isOpen) await this.loadPages(pages.filter(({ header }) => !knownPages.has(header.revision)));

    this.isOpen = true;
    this.tables = new Map();
    for (const page of pages) this.getTable(page.header).push(page);
  }

  /** Forgets every page. The caller removes them from storage. */
  clearPages(): void {
    this.tables = new Map();
    this.isOpen = false;
  }

  countLiveRecords(selector: PageSelector): number {
    return this.findPages(selector).reduce((total, { header }) => total + header.liveCount, 0);
  }

  /** Returns the records of every page that is not damaged. */
  async salvageRecords(): Promise<StoredRecord[]> {
    const pages = this.listAllPages();
    for (const page of pages) await ignoreDamage(() => this.loadPages([page]));
    return pages.flatMap((page) => [...(page.records?.values() ?? [])]);
  }

  findPages({ entity, spaceId, filter }: PageSelector): Page[] {
    const tablesBySpace = this.tables.get(entity);
    const pages =
      spaceId === undefined
        ? [...(tablesBySpace?.values() ?? [])].flat()
        : (tablesBySpace?.get(spaceId) ?? []);
    return pages.filter(({ header }) => mayMatch(header, filter));
  }

  /** Returns the pages that hold, or would hold, the records with `keys`. */
  findCoveringPages(keys: readonly RecordKey[]): Page[] {
    return [...new Set(keys.flatMap((key) => findCoveringPage(this.getTable(key), key.id) ?? []))];
  }

  async loadPages(pages: readonly Page[]): Promise<void> {
    const unloadedPages = pages.filter((page) => !page.records);
    for (const chunk of splitIntoChunks(unloadedPages, MAX_PAGES_PER_READ)) {
      const values = await this.storage.readValues(chunk.map(({ header }) => PAGE_PREFIX + header.pageId));
      chunk.forEach((page, index) => {
        page.records = decodeRecords(page.header, values[index]);
      });
    }
  }

  /** Returns every record of the selected pages, which must be loaded. */
  listRecords(selector: PageSelector): StoredRecord[] {
    return this.findPages(selector).flatMap((page) => [...requireRecords(page).values()]);
  }

  getRecord(key: RecordKey): StoredRecord | undefined {
    const page = findCoveringPage(this.getTable(key), key.id);
    if (!page || !mayMatch(page.header, { index: 'id', keys: [key.id] })) return undefined;
    return requireRecords(page).get(key.id);
  }

  listChildren(parent: RecordRef, childEntity: string): StoredRecord[] {
    const entity = this.schema.findEntity(childEntity);
    const parentKey = entity && getParentKey(entity, { spaceId: parent.spaceId, parentId: parent.id });
    // A parent that is still pending has no confirmed children, and no pages were loaded for it.
    if (!parentKey || !this.getRecord(parentKey)) return [];
    const filter = { index: 'parentId', keys: [parent.id] };
    return this.listRecords({ entity: childEntity, spaceId: parent.spaceId, filter }).filter(
      (record) => record.parentId === parent.id,
    );
  }

  /** Updates memory and adds what must be persisted to `writes`. The covering pages must be loaded. */
  putRecords(records: readonly StoredRecord[], writes: StorageWrites): void {
    for (const [page, newRecords] of groupBy(records, (record) => this.findOrCreatePage(record))) {
      const pageRecords = requireRecords(page);
      for (const record of newRecords) pageRecords.set(record.id, record);

      const replacements = rebuildPage(
        this.schema.findEntity(page.header.entity),
        page.header,
        pageRecords.values(),
      );
      const table = this.getTable(page.header);
      table.splice(table.indexOf(page), 1, ...replacements);
      for (const replacement of replacements) {
        writes.set(HEADER_PREFIX + replacement.header.pageId, JSON.stringify(replacement.header));
        writes.set(
          PAGE_PREFIX + replacement.header.pageId,
          encodeRecords(requireRecords(replacement).values()),
        );
      }
    }
  }

  dropSpace(spaceId: string, writes: StorageWrites): void {
    for (const tablesBySpace of this.tables.values()) {
      for (const { header } of tablesBySpace.get(spaceId) ?? []) {
        writes.set(HEADER_PREFIX + header.pageId, null).set(PAGE_PREFIX + header.pageId, null);
      }
      tablesBySpace.delete(spaceId);
    }
  }

  private getTable({ entity, spaceId }: Omit<RecordKey, 'id'>): Page[] {
    return getOrInsert(
      getOrInsert(this.tables, entity, () => new Map()),
      spaceId,
      () => [],
    );
  }

  private findOrCreatePage(key: RecordKey): Page {
    const table = this.getTable(key);
    if (table.length === 0) table.push(createEmptyPage(key.spaceId, key.entity));
    return findCoveringPage(table, key.id)!;
  }

  private listAllPages(): Page[] {
    return [...this.tables.keys()].flatMap((entity) => this.findPages({ entity }));
  }
}
