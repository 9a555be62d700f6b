import { defineEntity, type Row } from '@all-one/sync';
import { type } from 'arktype';
import { createTextType, dateType, MAX_NAME_LENGTH } from '../common/index.ts';

/** What the user chose when they last imported a bank file. Its id is a hash of that file's headings. */
export const importLayoutEntity = defineEntity({
  name: 'importLayout',
  fields: () =>
    type({
      answers: type({ name: 'string <= 200', value: 'string <= 200' }).array().atMostLength(100),
    }),
});

/** The import that can still be undone. The next import replaces it. */
export const lastImportEntity = defineEntity({
  name: 'lastImport',
  fields: () =>
    type({
      fileName: createTextType(MAX_NAME_LENGTH),
      module: "'money' | 'fitness' | 'calendar' | 'plan' | 'watch' | 'backup'",
      date: dateType,
      changeCount: 'number.integer >= 0',
      /** False while it runs, and after an interruption. */
      isComplete: 'boolean = false',
    }),
});

/** Reverses one transaction of the import, with which it is stored. Ids sort in the order of storing. */
export const importUndoStepEntity = defineEntity({
  name: 'importUndoStep',
  parent: lastImportEntity,
  fields: () => type({ operationsJson: 'string' }),
});

export const importEntities = [importLayoutEntity, lastImportEntity, importUndoStepEntity];

export type LastImport = Row<typeof lastImportEntity>;
export type ImportModule = LastImport['module'];
