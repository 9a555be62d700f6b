import type { ImportModule } from '@all-one/domain/imports';
import { schema } from '@all-one/domain/schema';
import { isCreateOperation, parseOperations, RejectionError, type Operation } from '@all-one/sync';
import { ImportError } from '../import-error.ts';
import type { CsvRow } from '../text/csv.ts';
import { mapInSlices } from '../time-slices.ts';
import type {
  ImportAnswers,
  ImportChange,
  ImportOption,
  ImportPlan,
  ImportProblem,
  ItemSummary,
  ProbableMatch,
  TransferEnvironment,
} from './import-plan.ts';
import { validateFields } from './record-fields.ts';

/** A recognised file. It is planned again whenever the user changes an answer. */
export interface ImportSource {
  readonly formatName: string;
  readonly module: ImportModule;
  readonly fillPlan: (plan: PlanBuilder) => Promise<void>;
}

/** Erases the record, so that an undone import does not fill the list of deleted items. */
export function undoCreation({ entity, spaceId, id }: Operation): Operation {
  return { type: 'delete', entity, spaceId, id, purge: true };
}

/** Checked while planning, so that one bad item cannot fail the transaction that holds others. */
function validateOperation(operation: Operation): void {
  parseOperations(schema, [operation]);
  if (isCreateOperation(operation)) validateFields(schema.findEntity(operation.entity)!, operation.fields);
}

export class PlanBuilder implements ImportPlan {
  readonly options: ImportOption[] = [];
  readonly notices: string[] = [];
  readonly setup: { operations: Operation[]; undoOperations: Operation[] } = {
    operations: [],
    undoOperations: [],
  };
  readonly changes: ImportChange[] = [];
  readonly existing: ItemSummary[] = [];
  readonly matches: ProbableMatch[] = [];
  readonly problems: ImportProblem[] = [];
  readonly environment: TransferEnvironment;
  answers: ImportAnswers;

  constructor(environment: TransferEnvironment, answers: ImportAnswers) {
    this.environment = environment;
    this.answers = answers;
  }

  /**
   * Offers `option` and returns the user's answer, or else `option.value`. An open question returns
   * its first choice, so that planning continues and finds the other questions.
   */
  offerOption<Value extends string>(option: ImportOption<Value>): Value {
    const value =
      option.choices.find((choice) => choice.value === this.answers[option.name])?.value ?? option.value;
    this.options.push({ ...option, value });
    return value ?? option.choices[0]!.value;
  }

  addSetup(creation: Operation): void {
    validateOperation(creation);
    this.setup.operations.push(creation);
    this.setup.undoOperations.push(undoCreation(creation));
  }

  addChange(change: ImportChange): void {
    change.operations.forEach(validateOperation);
    this.changes.push(change);
  }

  /** `addChange` for one that must be stored before the others. */
  prependChange(change: ImportChange): void {
    change.operations.forEach(validateOperation);
    this.changes.unshift(change);
  }

  addExisting(summary: ItemSummary): void {
    this.existing.push(summary);
  }

  /** The first of `operations` creates the item, and the others its descendants. */
  addItem(summary: ItemSummary, operations: readonly Operation[]): void {
    this.addChange({ kind: 'add', summary, operations, undoOperations: [undoCreation(operations[0]!)] });
  }

  /** `itemOperations` is the array that `addItem` was given. */
  addDescendant(itemOperations: Operation[], creation: Operation): void {
    validateOperation(creation);
    itemOperations.push(creation);
  }

  /** Maps `items`. One that `read` refuses becomes a problem and is omitted, as is an undefined result. */
  readItems<Item, Result>(
    items: Iterable<Item>,
    getLocation: (item: Item, index: number) => string,
    read: (item: Item, index: number) => Result | undefined,
  ): Promise<Result[]> {
    return mapInSlices(items, (item, index) => {
      try {
        return read(item, index);
      } catch (error) {
        if (!(error instanceof ImportError || error instanceof RejectionError)) throw error;
        const message =
          error instanceof ImportError ? error.message : "It holds a value that can't be saved.";
        this.problems.push({ location: getLocation(item, index), message });
        return undefined;
      }
    });
  }

  readRows<Row extends Pick<CsvRow, 'number'>, Result>(
    rows: Iterable<Row>,
    read: (row: Row, index: number) => Result | undefined,
  ): Promise<Result[]> {
    return this.readItems(rows, ({ number }) => `Row ${number}`, read);
  }
}

export async function planImport(
  source: ImportSource,
  environment: TransferEnvironment,
  answers: ImportAnswers = {},
): Promise<ImportPlan> {
  const plan = new PlanBuilder(environment, answers);
  await source.fillPlan(plan);
  return plan;
}
