import { pickFields } from '@all-one/domain/common';
import type { Entity } from '@all-one/sync';
import { buildExportFile, joinIntoParts, type ExportFile } from '../export-file.ts';
import type { TransferEnvironment } from '../import/import-plan.ts';
import { mapInSlices } from '../time-slices.ts';
import { BACKUP_ENTITIES, BACKUP_FORMAT, BACKUP_VERSION, readOwnedRows } from './backup-format.ts';

/** Each record is serialised alone, so that a large account never blocks the app, and has a line of its own. */
async function writeRecords(environment: TransferEnvironment, entity: Entity): Promise<string[]> {
  const rows = await readOwnedRows(environment, entity);
  const lines = await mapInSlices(rows, (row, index) => {
    const { spaceId, id, parentId } = row;
    const json = JSON.stringify({ spaceId, id, parentId, fields: pickFields(entity, row) });
    return index < rows.length - 1 ? `${json},` : json;
  });
  return joinIntoParts(lines, '\n');
}

export async function exportBackup(environment: TransferEnvironment): Promise<ExportFile> {
  const { context, now } = environment;
  const sections: string[][] = [];
  for (const entity of BACKUP_ENTITIES) {
    const recordParts = await writeRecords(environment, entity);
    const separator = sections.length > 0 ? ',' : '';
    if (recordParts.length > 0) sections.push([`${separator}\n"${entity.name}":[\n`, ...recordParts, ']']);
  }
  const header = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date(now.epochMs).toISOString(),
    ownerId: context.userId,
  };
  const parts = [`${JSON.stringify(header).slice(0, -1)},"records":{`, ...sections.flat(), '\n}}\n'];
  return buildExportFile('All One backup', now.date, 'json', parts);
}
