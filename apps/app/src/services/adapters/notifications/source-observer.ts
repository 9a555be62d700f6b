import { selectReminderSources, type ReminderSources } from '@all-one/domain/reminders';
import type { DataStore, LiveQuery, Query, Unsubscribe } from '@all-one/sync';

interface SourceListener {
  readonly onChange: () => void;
  /** A transaction was made on this device, rather than synced from another. */
  readonly onLocalEdit: () => void;
}

/** Keeps the planner's queries live for one store and one local date. */
export class SourceObserver {
  readonly store: DataStore;
  readonly date: string;
  private readonly liveQueries: (readonly [name: string, liveQuery: LiveQuery])[];
  private readonly subscriptions: Unsubscribe[];

  constructor(store: DataStore, date: string, { onChange, onLocalEdit }: SourceListener) {
    this.store = store;
    this.date = date;
    this.liveQueries = Object.entries<Query>(selectReminderSources(date)).map(([name, query]) => [
      name,
      store.query(query),
    ]);

    let previousStatus = store.status.getSnapshot();
    function handleStatus(): void {
      const status = store.status.getSnapshot();
      if (status.pendingCount > previousStatus.pendingCount) onLocalEdit();
      previousStatus = status;
    }
    this.subscriptions = [
      store.status.subscribe(handleStatus),
      ...this.liveQueries.map(([, liveQuery]) => liveQuery.subscribe(onChange)),
    ];
  }

  /** Undefined while any query loads. */
  getSources(): ReminderSources | undefined {
    const entries = this.liveQueries.map(([name, liveQuery]) => [name, liveQuery.getSnapshot()]);
    return entries.every(([, rows]) => rows) ? Object.fromEntries(entries) : undefined;
  }

  close(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }
}
