import { router } from 'expo-router';

/** Closes the screens above the calendar, and selects `date` in it. */
export function returnToCalendar(date: string): void {
  router.dismissTo({ pathname: '/calendar', params: { date } });
}
