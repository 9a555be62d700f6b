import { type } from 'arktype';
import { StorageError, type DeviceStorage } from './device-storage.ts';
import { ignoreDamage, tryParseValue } from './stored-values.ts';

/** Raise with a migration when the layout of the stored values changes. */
export const STORE_FORMAT_VERSION = 1;
export const METADATA_KEY = 'metadata';

const versionType = type({ formatVersion: 'number' });

const metadataType = versionType.merge({
  /** Changes with every write, so that a tab can tell that its memory is stale. */
  revision: 'string',
  /** These two counts reveal values that have gone missing. */
  pageCount: 'number',
  outboxEntryCount: 'number',
  download: {
    epoch: 'string | null',
    /** The version reached in each accessible space. */
    cursors: 'Record<string, number>',
    isInitialized: 'boolean',
  },
  recovery: {
    isDamaged: 'boolean',
    notices: "('server-restored' | 'storage-repaired' | 'edits-lost')[]",
  },
});

export type Metadata = typeof metadataType.infer;
export type DownloadState = Metadata['download'];

export const EMPTY_METADATA: Metadata = {
  formatVersion: STORE_FORMAT_VERSION,
  revision: '',
  pageCount: 0,
  outboxEntryCount: 0,
  download: { epoch: null, cursors: {}, isInitialized: false },
  recovery: { isDamaged: false, notices: [] },
};

/** Resolves with undefined if the metadata is damaged. */
export async function readMetadata(storage: DeviceStorage): Promise<Metadata | undefined> {
  const values = await ignoreDamage(() => storage.readValues([METADATA_KEY]));
  if (!values) return undefined;
  const [json] = values;
  if (json === undefined) return EMPTY_METADATA;

  const metadata = tryParseValue(json, versionType.allows);
  // A newer release's store is not damaged, and a repair would destroy it.
  if (metadata && metadata.formatVersion > STORE_FORMAT_VERSION) {
    throw new StorageError(
      `Device store has format ${metadata.formatVersion}; this release reads up to ${STORE_FORMAT_VERSION}`,
    );
  }
  return metadataType.allows(metadata) ? metadata : undefined;
}
