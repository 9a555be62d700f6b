import type { CommandContext, Operation } from '@all-one/sync';
import { type } from 'arktype';
import countryToCurrency from 'country-to-currency';
import { createNameType } from '../common/index.ts';
import { createDefaultBudget, currencyType } from '../money/index.ts';
import { createSettings, distanceUnitType, weightUnitType } from '../settings/index.ts';
import { handleType } from '../social/index.ts';
import { newPasswordType } from './credentials.ts';

const displayNameType = createNameType('Enter your name', 60).narrow(
  (name, context) =>
    !/[\p{Cc}\p{Cs}]/u.test(name) || context.reject({ message: 'Use only printable characters' }),
);

export const profileFormType = type({ displayName: displayNameType, handle: handleType });
export type ProfileFields = typeof profileFormType.infer;

/** Derived from the device's locale. */
const regionalDefaultsType = type({
  currency: currencyType,
  weightUnit: weightUnitType,
  distanceUnit: distanceUnitType,
});
export type RegionalDefaults = typeof regionalDefaultsType.infer;

/** Browsers report no `currencyCode`. British roads are in miles but British gyms in kilograms. */
export function getRegionalDefaults({
  regionCode,
  currencyCode,
}: {
  regionCode: string | null;
  currencyCode: string | null;
}): RegionalDefaults {
  const currencyByRegion: Readonly<Record<string, string>> = countryToCurrency;
  const isImperial = ['US', 'LR', 'MM'].includes(regionCode ?? '');
  return {
    currency: currencyCode ?? currencyByRegion[regionCode ?? ''] ?? 'USD',
    weightUnit: isImperial ? 'lb' : 'kg',
    distanceUnit: isImperial || regionCode === 'GB' ? 'mi' : 'km',
  };
}

/** The last step of sign-up. `password` is required of a user who has no other way to sign in. */
export const registrationType = profileFormType
  .merge(regionalDefaultsType)
  .merge({ 'password?': newPasswordType });
export type Registration = typeof registrationType.infer;

/** The only records that a new account has. */
export function createInitialRecords(
  context: CommandContext,
  { currency, weightUnit, distanceUnit }: RegionalDefaults,
): Operation[] {
  return [createSettings(context, { weightUnit, distanceUnit }), ...createDefaultBudget(context, currency)];
}
