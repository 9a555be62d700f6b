import type { ModuleName } from '@all-one/domain/modules';
import type { IconName } from './icon';
import type { ColorPair } from './theme/palette';

interface ModuleAppearance {
  readonly label: string;
  readonly description: string;
  readonly icon: IconName;
  readonly accent: ColorPair;
}

/** A module's address is `/${name}`, and every screen under that address takes its accent. */
export const MODULE_APPEARANCES: Readonly<Record<ModuleName, ModuleAppearance>> = {
  plan: {
    label: 'Plan',
    description: 'Tasks, projects and deadlines',
    icon: 'check-circle-outline',
    accent: { light: '#4549B8', dark: '#B4B8FF' },
  },
  calendar: {
    label: 'Calendar',
    description: 'Events and routines',
    icon: 'calendar-month-outline',
    accent: { light: '#0A5FAE', dark: '#8FC3FF' },
  },
  money: {
    label: 'Money',
    description: 'Spending, budgets and bills',
    icon: 'wallet-outline',
    accent: { light: '#146C43', dark: '#72D6A0' },
  },
  fitness: {
    label: 'Fitness',
    description: 'Workouts and progress',
    icon: 'dumbbell',
    accent: { light: '#AE3C12', dark: '#FFAB88' },
  },
  meals: {
    label: 'Meals',
    description: "The week's menu and nutrition",
    icon: 'silverware-fork-knife',
    accent: { light: '#7F5700', dark: '#F0C25E' },
  },
  shopping: {
    label: 'Shopping',
    description: 'Lists to tick off together',
    icon: 'cart-outline',
    accent: { light: '#00696E', dark: '#6AD5DB' },
  },
  watch: {
    label: 'Watch',
    description: 'Films and series to see',
    icon: 'movie-open-outline',
    accent: { light: '#A1286B', dark: '#FFA3D0' },
  },
};
