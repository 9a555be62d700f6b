import { ImportError } from '../import-error.ts';
import { mapInSlices } from '../time-slices.ts';
import { BACKUP_ENTITIES, BACKUP_FORMAT, BACKUP_VERSION, backupType, type Backup } from './backup-format.ts';

export const NEWER_VERSION_MESSAGE =
  'This backup is from a newer version of All One. Update the app, then import it again.';

const DAMAGED_MESSAGE = 'This backup is damaged or incomplete.';
/** How `exportBackup` starts the line of a record. */
const RECORD_LINE_START = '{"spaceId":';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(DAMAGED_MESSAGE, { cause: error });
  }
}

/** Parses each record that has a line of its own. In `outline`, its index in `records` takes its place. */
async function extractRecords(blocks: readonly string[]): Promise<{ outline: string; records: unknown[] }> {
  const records: unknown[] = [];
  function extractRecord(line: string): string {
    if (!line.startsWith(RECORD_LINE_START)) return line;
    const endIndex = line.lastIndexOf('}') + 1;
    records.push(parseJson(line.slice(0, endIndex)));
    return `${records.length - 1}${line.slice(endIndex)}`;
  }
  const outlineBlocks = await mapInSlices(blocks, (block) => block.split('\n').map(extractRecord).join('\n'));
  return { outline: outlineBlocks.join(''), records };
}

/** `blocks` hold whole lines. One `JSON.parse` of them all would block the app. */
export async function parseBackup(blocks: readonly string[]): Promise<Backup> {
  const { outline, records } = await extractRecords(blocks);
  if (!outline.includes(`"${BACKUP_FORMAT}"`))
    throw new ImportError("This JSON file isn't an All One backup.");
  const version = Number(/"version"\s*:\s*(\d+)/.exec(outline)?.[1]);
  if (version > BACKUP_VERSION) throw new ImportError(NEWER_VERSION_MESSAGE);
  const backup = parseJson(outline);
  if (!backupType.allows(backup)) throw new ImportError(DAMAGED_MESSAGE);

  for (const [entityName, items] of Object.entries(backup.records)) {
    if (!BACKUP_ENTITIES.some(({ name }) => name === entityName))
      throw new ImportError(NEWER_VERSION_MESSAGE);
    backup.records[entityName] = await mapInSlices(items, (item) =>
      typeof item === 'number' ? (records[item] ?? null) : item,
    );
  }
  return backup;
}
