import { dateType } from '@all-one/domain/common';
import { router } from 'expo-router';
import { useState } from 'react';
import { useToday } from '../services';
import { useValidParam } from './navigation';

/** Undefined selects today, and then the selection moves on at midnight. */
export type DateSelector = (date: string | undefined) => void;

/** The `date` of the screen's address. A newly selected one is returned at once, before the router has it. */
export function useSelectedDate(
  valueType: { allows: (value: unknown) => value is string } = dateType,
): [string, DateSelector] {
  const today = useToday();
  const addressDate = useValidParam('date', valueType);
  const [pending, setPending] = useState<{ date: string | undefined } | null>(null);
  if (pending && pending.date === addressDate) setPending(null);

  function selectDate(date: string | undefined): void {
    if (date !== undefined && !valueType.allows(date)) return;
    setPending({ date });
    router.setParams({ date });
  }

  return [(pending ? pending.date : addressDate) ?? today, selectDate];
}
