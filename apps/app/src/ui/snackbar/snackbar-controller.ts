import {
  MAX_OPERATIONS_PER_TRANSACTION,
  RejectionError,
  splitIntoChunks,
  type DataStore,
  type DeferredTransaction,
  type Operation,
  type Rejection,
} from '@all-one/sync';
import { createStore } from 'zustand/vanilla';

const UNDO_PERIOD_MS = 5000;
const MESSAGE_DURATION_MS = 5000;

const REJECTION_MESSAGES: Readonly<Record<string, string>> = {
  forbidden: "A change wasn't saved: you no longer have access.",
  'not-found': "A change wasn't saved: that item no longer exists.",
  'limit-exceeded': "A change wasn't saved: it is over the size limit.",
};

export interface SnackbarMessage {
  readonly text: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

interface SnackbarState {
  /** The text of the undo bar, while deletes are waiting. */
  readonly undoText: string | null;
  readonly message: SnackbarMessage | null;
}

function describeRejection(reason: string): string {
  return REJECTION_MESSAGES[reason] ?? "A change wasn't saved because it isn't valid.";
}

function splitIntoTransactions(operations: readonly Operation[]): Operation[][] {
  return splitIntoChunks(operations, MAX_OPERATIONS_PER_TRANSACTION);
}

/** The app's toasts, and the deletes that wait behind one shared "Undo". */
export class SnackbarController {
  readonly state = createStore<SnackbarState>(() => ({ undoText: null, message: null }));
  private readonly store: DataStore;
  /** Each resolves with null if the delete could not be stored. */
  private waitingDeletes: Promise<DeferredTransaction | null>[] = [];
  private deletedRowCount = 0;
  private undoTimer: ReturnType<typeof setTimeout> | undefined;
  private messageTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(store: DataStore) {
    this.store = store;
  }

  readonly showMessage = (text: string, action?: SnackbarMessage['action']): void => {
    clearTimeout(this.messageTimer);
    this.messageTimer = setTimeout(this.dismissMessage, MESSAGE_DURATION_MS);
    this.state.setState({ message: { text, action } });
  };

  readonly dismissMessage = (): void => this.state.setState({ message: null });

  /** Shows each cause once, however many transactions it rejected. */
  readonly showRejections = (rejections: readonly Rejection[]): void => {
    this.showMessage([...new Set(rejections.map(({ reason }) => describeRejection(reason)))].join('\n'));
  };

  /** Resolves with whether the transaction was stored. A failure is shown to the user. */
  readonly transact = async (operations: readonly Operation[]): Promise<boolean> => {
    try {
      await this.store.transact(operations);
      return true;
    } catch (error) {
      this.showFailure(error);
      return false;
    }
  };

  /** `transact` for any number of operations. Only each chunk is atomic, and a failed one stops the rest. */
  readonly transactInChunks = async (operations: readonly Operation[]): Promise<boolean> => {
    for (const chunk of splitIntoTransactions(operations)) {
      if (!(await this.transact(chunk))) return false;
    }
    return true;
  };

  /** Hides `rowCount` rows now and commits after the undo period, which each further delete restarts. */
  readonly deleteWithUndo = (operations: readonly Operation[], text: string, rowCount = 1): void => {
    const isFirstDelete = this.waitingDeletes.length === 0;
    for (const chunk of splitIntoTransactions(operations))
      this.waitingDeletes.push(this.store.transactDeferred(chunk).catch(this.showFailure));
    this.deletedRowCount += rowCount;
    clearTimeout(this.undoTimer);
    this.undoTimer = setTimeout(this.commitDeletes, UNDO_PERIOD_MS);
    this.state.setState({
      undoText: isFirstDelete ? text : `${this.deletedRowCount} deleted`,
    });
  };

  readonly commitDeletes = (): void => this.settleDeletes('commit');
  readonly undoDeletes = (): void => this.settleDeletes('cancel');

  private settleDeletes(outcome: keyof DeferredTransaction): void {
    clearTimeout(this.undoTimer);
    for (const waiting of this.waitingDeletes)
      waiting.then((deferred) => deferred?.[outcome]()).catch(this.showFailure);
    this.waitingDeletes = [];
    this.deletedRowCount = 0;
    this.state.setState({ undoText: null });
  }

  private readonly showFailure = (error: unknown): null => {
    this.showMessage(
      error instanceof RejectionError
        ? describeRejection(error.reason)
        : "Couldn't save on this device. Free up some space and try again.",
    );
    return null;
  };
}
