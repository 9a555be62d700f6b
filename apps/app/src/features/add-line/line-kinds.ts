import type { LineKind } from '@all-one/domain/add-line';

export const LINE_KIND_DETAILS: Readonly<
  Record<LineKind, { label: string; example: string; formPath: string }>
> = {
  plan: { label: 'Task', example: 'essay due friday', formPath: '/plan/new-item' },
  calendar: { label: 'Event', example: 'dentist tue 3pm', formPath: '/calendar/new-event' },
  money: { label: 'Spending', example: '12.50 lunch', formPath: '/money/new-transaction' },
  shopping: { label: 'Shopping', example: 'buy milk, eggs', formPath: '/shopping' },
  meals: { label: 'Meal', example: 'dinner tomorrow lasagne', formPath: '/meals/new-meal' },
  watch: { label: 'Watch', example: 'watch Dune', formPath: '/watch/search' },
};
