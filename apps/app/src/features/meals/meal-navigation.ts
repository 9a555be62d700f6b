import type { MealEntry, MealSlot } from '@all-one/domain/meals';
import { router } from 'expo-router';
import { openRecord } from '../../ui';

export function openNewMeal(date: string, slot: MealSlot): void {
  router.navigate({ pathname: '/meals/new-meal', params: { date, slot } });
}

export function openMeal(entry: MealEntry): void {
  openRecord('/meals/meal', entry);
}

export function openDay(date: string): void {
  router.navigate({ pathname: '/meals/day', params: { date } });
}

/** `scope` says whether `date` alone or its whole week starts out chosen. */
/** With `spaceId`, gathers that plan's meals only. */
export function openIngredients(date: string, scope: 'day' | 'week', spaceId?: string): void {
  router.navigate({ pathname: '/meals/ingredients', params: { date, scope, spaceId } });
}

export function openTargets(): void {
  router.navigate('/settings/targets');
}
