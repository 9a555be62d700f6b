import type { Action } from '../../../ui';

export interface ViewProps {
  /** The selected date, which decides the period that the view shows. */
  readonly date: string;
  readonly addAction: Action;
  readonly onStep: (direction: -1 | 1) => void;
}
