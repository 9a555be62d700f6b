import { DamagedStorageError, type DeviceStorage } from './device-storage.ts';

type Guard<Value> = (value: unknown) => value is Value;

/** Returns undefined if `json` is missing, is not JSON or fails `isValid`. */
export function tryParseValue<Value>(json: string | undefined, isValid: Guard<Value>): Value | undefined {
  try {
    const value: unknown = JSON.parse(json ?? '');
    return isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

export function parseStoredValue<Value>(
  kind: string,
  json: string | undefined,
  isValid: Guard<Value>,
): Value {
  const value = tryParseValue(json, isValid);
  if (value === undefined) throw new DamagedStorageError(`Stored ${kind} is missing or malformed`);
  return value;
}

/** Resolves with undefined if `read` meets damage. Any other failure may be temporary, and is rethrown. */
export async function ignoreDamage<Result>(read: () => Promise<Result>): Promise<Result | undefined> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof DamagedStorageError) return undefined;
    throw error;
  }
}

/** Returns the undamaged values whose keys start with `prefix`. */
export async function salvageValues<Value>(
  storage: DeviceStorage,
  prefix: string,
  isValid: Guard<Value>,
): Promise<Value[]> {
  const jsonValues = (await ignoreDamage(() => storage.scanValues(prefix))) ?? [];
  return jsonValues.map((json) => tryParseValue(json, isValid)).filter((value) => value !== undefined);
}
