import type { Observable } from '@all-one/sync';

export function createConstant<const Value>(value: Value): Observable<Value> {
  return { getSnapshot: () => value, subscribe: () => () => {} };
}
