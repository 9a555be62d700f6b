const values = new Map<string, string>();

/** Keeps a value while sign-in is in progress. In a browser it outlasts the visit to a provider's page. */
export function storeTransientValue(key: string, value: string): void {
  values.set(key, value);
}

/** Returns the value and removes it. */
export function takeTransientValue(key: string): string | null {
  const value = values.get(key) ?? null;
  values.delete(key);
  return value;
}
