import { dequal } from 'dequal/lite';

/** The entries of `after` whose value differs in `before`. */
export function pickChangedFields<Fields extends object>(before: Fields, after: Fields): Partial<Fields> {
  const entries = Object.entries(after).filter(
    ([name, value]) => !dequal(value, before[name as keyof Fields]),
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}
