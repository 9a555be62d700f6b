import type { ImportModule } from '@all-one/domain/imports';
import type { ReactNode } from 'react';
import { AccentProvider, IconTile, useFormatter, type AccentName, type IconName } from '../../ui';

interface ModuleDescription {
  readonly name: string;
  readonly path: string;
  readonly accent: AccentName;
  readonly icon: IconName;
  /** What one imported item is called. */
  readonly itemName: string;
  readonly title: string;
  readonly sources: string;
}

export const MODULES: Readonly<Record<ImportModule, ModuleDescription>> = {
  money: {
    name: 'Money',
    path: '/money',
    accent: 'money',
    icon: 'wallet-outline',
    itemName: 'transaction',
    title: 'Transactions',
    sources: "Any bank's CSV, OFX, QFX or QIF; YNAB; Mint",
  },
  fitness: {
    name: 'Fitness',
    path: '/fitness',
    accent: 'fitness',
    icon: 'dumbbell',
    itemName: 'workout',
    title: 'Workouts',
    sources: 'CSV from Strong, Hevy or FitNotes',
  },
  calendar: {
    name: 'Calendar',
    path: '/calendar',
    accent: 'calendar',
    icon: 'calendar-month-outline',
    itemName: 'event',
    title: 'Calendars',
    sources: 'ICS from Google, Apple, Outlook and others',
  },
  plan: {
    name: 'Plan',
    path: '/plan',
    accent: 'plan',
    icon: 'checkbox-marked-circle-outline',
    itemName: 'task',
    title: 'Tasks',
    sources: 'CSV from Todoist or TickTick',
  },
  watch: {
    name: 'Watch',
    path: '/watch',
    accent: 'watch',
    icon: 'movie-open-outline',
    itemName: 'title',
    title: 'Films and series',
    sources: 'CSV from Letterboxd or IMDb',
  },
  backup: {
    name: 'Home',
    path: '/',
    accent: 'home',
    icon: 'archive-outline',
    itemName: 'item',
    title: 'Everything',
    sources: 'A backup made with All One',
  },
};

export interface ModuleProps {
  readonly module: ImportModule;
}

export function ModuleIcon({ module }: ModuleProps): ReactNode {
  return (
    <AccentProvider accent={MODULES[module].accent}>
      <IconTile name={MODULES[module].icon} />
    </AccentProvider>
  );
}

/** Returns a function that writes "1,250 transactions". */
export function useItemCountFormatter(module: ImportModule): (count: number) => string {
  const { formatNumber } = useFormatter();
  return (count) => `${formatNumber(count)} ${MODULES[module].itemName}${count === 1 ? '' : 's'}`;
}
