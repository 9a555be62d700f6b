// Imports a file into the in-memory store through the app's own code, and prints a summary as JSON.
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { createInitialRecords } from '@all-one/domain/account';
import { getLocalTime } from '@all-one/domain/common';
import { schema } from '@all-one/domain/schema';
import { ImportError, openImportFile, planImport, runImport } from '@all-one/formats';
import { generateId } from '@all-one/sync';
import { SUMMARIZERS } from './inspect-summaries.ts';
import { createMemoryStore } from './memory-store.ts';

const USAGE = 'Usage: npm run -s inspect -- FILE [--from DATE --to DATE] [--answer NAME=VALUE]...';

const {
  values: { from, to, answer },
  positionals: [path],
} = parseArgs({
  allowPositionals: true,
  options: {
    from: { type: 'string' },
    to: { type: 'string' },
    answer: { type: 'string', multiple: true, default: [] },
  },
});

async function inspectFile(filePath: string): Promise<object> {
  const context = { userId: 'inspector', generateId, getTime: Date.now };
  const store = createMemoryStore(schema, context.userId);
  await store.transact(
    createInitialRecords(context, { currency: 'USD', weightUnit: 'kg', distanceUnit: 'km' }),
  );
  const now = getLocalTime(Date.now(), new Intl.DateTimeFormat().resolvedOptions().timeZone);

  const { size } = await stat(filePath);
  const source = await openImportFile({
    name: basename(filePath),
    byteCount: size,
    readBytes: () => readFile(filePath),
  });
  const plan = await planImport(
    source,
    { store, context, now },
    Object.fromEntries(answer.map((pair) => pair.split('='))),
  );
  const questions = plan.options
    .filter(({ value }) => value === null)
    .map(
      ({ name, question, choices }) =>
        `${question} (--answer ${name}=${choices.map(({ value }) => value).join('|')})`,
    );
  if (questions.length > 0) return { format: source.formatName, questions };

  await runImport({ store, context, now }, plan, { ...source, fileName: basename(filePath) });
  const summary = await SUMMARIZERS[source.module](store, from && to ? { from, to } : undefined);
  const unreadable = plan.problems.map(({ location, message }) => `${location}: ${message}`);
  return { format: source.formatName, ...summary, questions, unreadable };
}

try {
  if (!path) throw new ImportError(USAGE);
  console.log(JSON.stringify(await inspectFile(path), null, 2));
} catch (error) {
  if (!(error instanceof ImportError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
