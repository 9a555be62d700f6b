import type { LocalTime } from '@all-one/domain/common';
import type { TitleCatalog } from '@all-one/domain/titles';
import type { Observable } from '@all-one/sync';
import { createContext, use, useSyncExternalStore } from 'react';
import type { Accounts } from './accounts';
import type { Invites } from './invites';
import type { Monitoring } from './monitoring';
import type { Notifications } from './notifications';

export interface Clock {
  /** Epoch milliseconds. */
  readonly getTime: () => number;
  /** Changes once a minute, and when the time zone does. */
  readonly localTime: Observable<LocalTime>;
}

export interface AppServices {
  readonly accounts: Accounts;
  readonly clock: Clock;
  readonly invites: Invites;
  readonly monitoring: Monitoring;
  readonly notifications: Notifications;
  readonly titleCatalog: TitleCatalog;
  /** Makes a stored server path, such as a `posterUrl`, loadable. */
  readonly resolveUrl: (path: string) => string;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useObservable<Value>({ subscribe, getSnapshot }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, getSnapshot);
}

/** Renders again only when the one property changes. */
export function useObservableProperty<Value, Key extends keyof Value>(
  { subscribe, getSnapshot }: Observable<Value>,
  key: Key,
): Value[Key] {
  return useSyncExternalStore(subscribe, () => getSnapshot()[key]);
}
