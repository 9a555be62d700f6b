import {
  addPlanItem,
  addStep,
  buildItemEntries,
  isDone,
  isInCompletionRange,
  listStepEntries,
  OPEN_RANGE,
  selectItemsInRange,
  selectRelatedRecords,
  selectStepsInRange,
  storeCompletion,
  toggleEntry,
} from '@all-one/domain/plan';
import { readRows } from '@all-one/sync';

const FULL_RANGE = { from: 0, to: null };

/** Plan's commands and queries by title, on a memory account or a test device. */
export function createPlanDriver({ store, context }, today) {
  async function readCandidates(range) {
    const items = await readRows(store, selectItemsInRange(range));
    const { otherItems, allSteps } = selectRelatedRecords(
      items,
      await readRows(store, selectStepsInRange(range)),
    );
    return buildItemEntries(
      [...items, ...(await readRows(store, otherItems))],
      await readRows(store, allSteps),
    );
  }

  async function readEntries(range = FULL_RANGE) {
    return (await readCandidates(range)).filter((entry) => isInCompletionRange(entry, range));
  }

  /** Of a repeating item's occurrences, `index` picks one: the latest by default. */
  async function findEntry(title, index = -1) {
    const entries = (await readEntries()).flatMap((entry) => [entry, ...listStepEntries(entry)]);
    return entries.filter((entry) => entry.title === title).at(index);
  }

  async function addItemStep(itemTitle, title, deadline = null) {
    await store.transact(addStep(context, await findEntry(itemTitle), { title, deadline }, today));
  }

  return {
    readEntries,
    findEntry,
    addStep: addItemStep,
    readOpenEntries: () => readEntries(OPEN_RANGE),
    async addItem(values, stepTitles = []) {
      await store.transact([addPlanItem(context, values, today)]);
      for (const title of stepTitles) await addItemStep(values.title, title);
    },
    /** What `MergedItemCompleter` does in the app. */
    async storeMergedCompletions() {
      for (const entry of (await readCandidates(OPEN_RANGE)).filter(isDone))
        await store.transact(storeCompletion(context, entry, today));
    },
    async toggleDone(title, { date = today, index } = {}) {
      const change = toggleEntry(context, await findEntry(title, index), date);
      await store.transact(change.operations);
      return change;
    },
  };
}
