import { test as base } from 'vitest';
import { createFitnessDriver } from './fitness-records.ts';
import { createMemoryAccount } from './memory-account.ts';

export * from './fitness-records.ts';

export const START_TIME = Date.parse('2027-01-13T18:00:00Z');

/** Provides `account`: a memory account with the fitness driver, whose time is `account.clock.now`. */
export const test = base.extend('account', async () => {
  const clock = { now: START_TIME };
  const account = await createMemoryAccount({ getTime: () => clock.now });
  return { ...account, ...createFitnessDriver(account), clock };
});
