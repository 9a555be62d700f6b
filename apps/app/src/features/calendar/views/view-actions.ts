import type { CalendarItem, CalendarView, WallTime } from '@all-one/domain/calendar';
import { createContext, use } from 'react';

/** What the user can do in a view. The views know nothing about the records behind their items. */
export interface ViewActions {
  readonly openItem: (item: CalendarItem) => void;
  readonly deleteItem: (item: CalendarItem) => void;
  /** Resolves once the move is stored or abandoned. `start` is on the viewer's clock. */
  readonly moveItem: (item: CalendarItem, start: WallTime) => Promise<void>;
  readonly createEvent: (start: Pick<WallTime, 'date'> & Partial<WallTime>) => void;
  /** Selects `date`, in the current view unless `view` is given. */
  readonly showDate: (date: string, view?: CalendarView) => void;
}

export const ViewActionsContext = createContext<ViewActions | null>(null);

export function useViewActions(): ViewActions {
  const actions = use(ViewActionsContext);
  if (!actions) throw new Error('useViewActions was called outside ViewActionsContext');
  return actions;
}
