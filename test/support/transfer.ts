import { readFileSync } from 'node:fs';
import { getLocalTime } from '@all-one/domain/common';
import { transactionEntity } from '@all-one/domain/money';
import { lastImportEntity } from '@all-one/domain/imports';
import { openImportFile, planImport, runImport, undoImport } from '@all-one/formats';
import { createMemoryAccount } from './memory-account.ts';

/** A Wednesday. */
export const NOW = getLocalTime(Date.parse('2027-01-13T10:00:00Z'), 'Europe/London');

/** Adds import steps to a memory account or a test device. */
export function createTransferDriver(account, overrides = {}) {
  const environment = { store: account.store, context: account.context, now: NOW, ...overrides };

  async function planFile(content, { name = 'file.txt', answers } = {}) {
    const bytes = Buffer.from(content);
    const source = await openImportFile({ name, byteCount: bytes.length, readBytes: async () => bytes });
    const plan = await planImport(source, environment, answers);
    const questions = plan.options.filter(({ value }) => value === null);
    return { ...plan, module: source.module, questions };
  }

  return {
    environment,
    planFile,
    async importFile(content, options) {
      const plan = await planFile(content, options);
      await runImport(environment, plan, { fileName: 'file', module: plan.module });
      return plan;
    },
    async undoLastImport() {
      await undoImport(account.store, (await account.readAll(lastImportEntity))[0]);
    },
  };
}

export async function createTransferAccount({ titleCatalog, ...options } = {}) {
  const account = await createMemoryAccount(options);
  return { ...account, ...createTransferDriver(account, { titleCatalog }) };
}

/** One sorted line per transaction: "2027-01-05 -280 GBP Bus". */
export function listTransactionLines(account) {
  return account
    .readAll(transactionEntity)
    .map(
      ({ date, kind, amount, note }) =>
        `${date} ${kind === 'spending' ? '-' : '+'}${amount.minorUnits} ${amount.currency} ${note}`,
    )
    .sort();
}

export function readFixture(name) {
  return readFileSync(new URL(`../fixtures/imports/${name}`, import.meta.url), 'utf8');
}
