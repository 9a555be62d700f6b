import { recognizeBackup } from '../backup/restore-backup.ts';
import { recognizeCalendar } from '../calendar/plan-events.ts';
import { ImportError } from '../import-error.ts';
import { recognizeBankCsv } from '../money/bank-csv.ts';
import { recognizeOfx } from '../money/ofx.ts';
import { recognizeQif } from '../money/qif.ts';
import { recognizeTransactionsCsv } from '../money/transactions-csv.ts';
import { recognizeTickTick } from '../tasks/ticktick.ts';
import { recognizeTodoist } from '../tasks/todoist.ts';
import { parseCsv } from '../text/csv.ts';
import { decodeFile, type ImportFile } from '../text/decode-file.ts';
import { yieldIfDue } from '../time-slices.ts';
import { recognizeTitles } from '../watch/read-titles.ts';
import { recognizeWorkouts } from '../workouts/read-workouts.ts';
import type { ImportSource } from './plan-builder.ts';

async function recognizeCsv(text: string, fileName: string): Promise<ImportSource | null> {
  if (/^\s*<[!?a-z]/.test(text)) return null;
  const parsedRows = await parseCsv(text);
  // A spreadsheet that expected another delimiter saves each line as one quoted cell.
  const isSingleColumn = parsedRows.every(({ cells }) => cells.slice(1).every((cell) => cell === ''));
  const rows = isSingleColumn
    ? await parseCsv(parsedRows.map(({ cells }) => cells[0]).join('\n'))
    : parsedRows;
  await yieldIfDue();
  return (
    recognizeTransactionsCsv(rows) ??
    recognizeWorkouts(rows) ??
    recognizeTodoist(rows) ??
    recognizeTickTick(rows) ??
    recognizeTitles(rows, fileName) ??
    recognizeBankCsv(rows)
  );
}

async function recognizeText(text: string, fileName: string): Promise<ImportSource | null> {
  return recognizeCalendar(text) ?? recognizeOfx(text) ?? recognizeQif(text) ?? recognizeCsv(text, fileName);
}

/** Recognises a file by its content. Rejects with an `ImportError` that names the cause. */
export async function openImportFile(file: ImportFile): Promise<ImportSource> {
  const blocks = await decodeFile(file);
  const source = (await recognizeBackup(blocks)) ?? (await recognizeText(blocks.join(''), file.name));
  if (source) return source;
  throw new ImportError(
    "This file has no rows with a date and an amount, and it isn't a workout log, calendar, task list, film list or backup that All One knows.",
  );
}
