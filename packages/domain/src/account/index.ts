import type { CommandContext, Operation } from '@all-one/sync';
import { type, type Type } from 'arktype';
import countryToCurrency from 'country-to-currency';
import { createNameType } from '../common/index.ts';
import { createDefaultBudget, currencyType } from '../money/index.ts';
import { createSettings, distanceUnitType, weightUnitType } from '../settings/index.ts';
import { handleType, profileType } from '../social/index.ts';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const emailType = type('string.email <= 254').configure({ message: 'Enter your email address' });
export const codeType: Type<string> = type(new RegExp(`^\\d{${CODE_LENGTH}}$`)).configure({
  message: `Enter the ${CODE_LENGTH}-digit code`,
});
export const currentPasswordType = type.string
  .atLeastLength(1)
  .atMostLength(MAX_PASSWORD_LENGTH)
  .configure({ message: 'Enter your password' });
export const newPasswordType = type.string
  .atLeastLength(MIN_PASSWORD_LENGTH)
  .atMostLength(MAX_PASSWORD_LENGTH)
  .configure({ message: `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters` });

export const displayNameType = createNameType('Enter your name', 60).narrow(
  (name, context) =>
    !/[\p{Cc}\p{Cs}]/u.test(name) || context.reject({ message: 'Use only printable characters' }),
);

export const profileFormType = type({
  displayName: displayNameType,
  handle: handleType,
  password: newPasswordType,
});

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

/** The last step of sign-up, after the mailed code has proved the address. */
export const registrationType = profileFormType.merge(regionalDefaultsType);
export type Registration = typeof registrationType.infer;

/** `profile` is null until registration is complete. */
export const accountType = type({ email: 'string', profile: profileType.or('null') });
export type Account = typeof accountType.infer;

/** The only records that a new account has. */
export function createInitialRecords(
  context: CommandContext,
  { currency, weightUnit, distanceUnit }: RegionalDefaults,
): Operation[] {
  return [createSettings(context, { weightUnit, distanceUnit }), ...createDefaultBudget(context, currency)];
}
