import { pickFields } from '@all-one/domain/common';
import { buildExportFile, type ExportFile } from '../export-file.ts';
import type { TransferEnvironment } from '../import/import-plan.ts';
import { mapInSlices, yieldIfDue } from '../time-slices.ts';
import { BACKUP_ENTITIES, BACKUP_FORMAT, BACKUP_VERSION, readOwnedRows } from './backup-format.ts';

/** Each record is serialised alone, so that a large account never blocks the app, and has a line of its own. */
export async function exportBackup(environment: TransferEnvironment): Promise<ExportFile> {
  const { context, now } = environment;
  const sections: string[] = [];
  for (const entity of BACKUP_ENTITIES) {
    const lines = await mapInSlices(await readOwnedRows(environment, entity), (row) =>
      JSON.stringify({
        spaceId: row.spaceId,
        id: row.id,
        parentId: row.parentId,
        fields: pickFields(entity, row),
      }),
    );
    if (lines.length > 0) sections.push(`"${entity.name}":[\n${lines.join(',\n')}\n]`);
  }
  const header = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date(now.epochMs).toISOString(),
    ownerId: context.userId,
  };
  await yieldIfDue();
  const text = `${JSON.stringify(header).slice(0, -1)},"records":{\n${sections.join(',\n')}\n}}\n`;
  return buildExportFile('All One backup', now.date, 'json', text);
}
