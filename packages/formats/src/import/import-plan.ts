import type { LocalTime } from '@all-one/domain/common';
import type { Amount } from '@all-one/domain/money';
import type { TitleCatalog } from '@all-one/domain/titles';
import type { CommandContext, DataStore, Operation } from '@all-one/sync';

export interface TransferEnvironment {
  readonly store: DataStore;
  readonly context: CommandContext;
  readonly now: LocalTime;
  /** Absent while offline. */
  readonly titleCatalog?: TitleCatalog;
}

/** The user's choices, by option name. */
export type ImportAnswers = Readonly<Record<string, string | undefined>>;

/** Something about the file that the user can change in the preview. */
export interface ImportOption<Value extends string = string> {
  readonly name: string;
  readonly label: string;
  readonly choices: readonly { readonly value: Value; readonly label: string }[];
  /** Null when the file does not settle it. The user must then answer `question`. */
  readonly value: Value | null;
  readonly question?: string;
  readonly isColumn?: boolean;
}

/** One item of the file, as the preview shows it. */
export interface ItemSummary {
  readonly title: string;
  readonly date?: string | null;
  /** Negative for money out. */
  readonly amount?: Amount;
  readonly detail?: string;
}

export interface Writes {
  readonly operations: readonly Operation[];
  readonly undoOperations: readonly Operation[];
}

export interface ImportChange extends Writes {
  readonly kind: 'add' | 'update' | 'remove';
  readonly summary: ItemSummary;
  /** Looks up better writes over the network, just before they are stored. */
  readonly resolveWrites?: () => Promise<Writes>;
}

/** An item that resembles a stored one. It is left out unless the answer named `answerName` is "add". */
export interface ProbableMatch {
  readonly summary: ItemSummary;
  readonly answerName: string;
  readonly isAdded: boolean;
}

export interface ImportProblem {
  /** For example "Row 12". */
  readonly location: string;
  readonly message: string;
}

/** What an import would do. Building it changes nothing. */
export interface ImportPlan {
  readonly options: readonly ImportOption[];
  readonly notices: readonly string[];
  /** What the changes need first, such as new categories or a new list. */
  readonly setup: Writes;
  readonly changes: readonly ImportChange[];
  readonly existing: readonly ItemSummary[];
  readonly matches: readonly ProbableMatch[];
  readonly problems: readonly ImportProblem[];
}

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
