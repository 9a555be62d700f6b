import type { ImportModule } from '@all-one/domain/imports';
import { useFormatter, type AccentName, type IconName } from '../../ui';
import { MODULE_APPEARANCES } from '../../ui/modules';

interface ImportKind {
  readonly title: string;
  /** What one imported item is called. */
  readonly itemName: string;
  readonly sources: string;
}

export const IMPORT_KINDS: Readonly<Record<ImportModule, ImportKind>> = {
  money: {
    title: 'Transactions',
    itemName: 'transaction',
    sources: "Any bank's CSV, OFX, QFX or QIF; YNAB; Mint",
  },
  fitness: { title: 'Workouts', itemName: 'workout', sources: 'CSV from Strong, Hevy or FitNotes' },
  calendar: { title: 'Calendars', itemName: 'event', sources: 'ICS from Google, Apple, Outlook and others' },
  plan: { title: 'Tasks', itemName: 'task', sources: 'CSV from Todoist or TickTick' },
  watch: { title: 'Films and series', itemName: 'title', sources: 'CSV from Letterboxd or IMDb' },
  backup: { title: 'Everything', itemName: 'item', sources: 'A backup made with All One' },
};

interface Destination {
  readonly label: string;
  readonly path: string;
  readonly icon: IconName;
  readonly accent: AccentName;
}

/** The screen that shows what was imported. */
export function getDestination(module: ImportModule): Destination {
  if (module === 'backup') return { label: 'Home', path: '/', icon: 'archive-outline', accent: 'home' };
  const { label, icon } = MODULE_APPEARANCES[module];
  return { label, path: `/${module}`, icon, accent: module };
}

/** Returns a function that writes "1,250 transactions". */
export function useItemCountFormatter(module: ImportModule): (count: number) => string {
  const { formatNumber } = useFormatter();
  return (count) => `${formatNumber(count)} ${IMPORT_KINDS[module].itemName}${count === 1 ? '' : 's'}`;
}
