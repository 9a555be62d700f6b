import {
  planReminders,
  type Reminder,
  type ReminderFormatter,
  type ReminderSources,
} from '@all-one/domain/reminders';
import type { DataStore, Observable } from '@all-one/sync';
import { createStore } from 'zustand/vanilla';
import type { SessionState } from '../../accounts';
import type { Clock } from '../../app-services';
import type { NotificationSystem } from './notification-system';
import { ReminderSchedule } from './reminder-schedule';
import { SourceObserver } from './source-observer';

/** Lets the first screen load before the planner's queries do. */
const START_DELAY_MS = 1500;
/** Lets an edit be drawn first, and makes one run of several edits. */
const CHANGE_DELAY_MS = 300;
const TIME_SLICE_MS = 5;
/** A reminder that appears this close to an edit on this device counts as set by the user. */
const LOCAL_EDIT_WINDOW_MS = 5000;

export interface ReconcilerOptions {
  readonly session: Observable<SessionState>;
  readonly clock: Clock;
  readonly system: NotificationSystem;
  readonly getFormatter: () => ReminderFormatter;
  /** Resolves after `delayMs`, or as soon as the app is in the background, where timers may not run. */
  readonly waitInForeground: (delayMs: number) => Promise<void>;
}

/** Keeps the system's schedule equal to the plan. It needs no screen, so it also runs in the background. */
export class ReminderReconciler {
  private readonly options: ReconcilerOptions;
  private readonly schedule: ReminderSchedule;
  private observer: SourceObserver | undefined;
  private plan: readonly Reminder[] = [];
  private plannedZone: string | undefined;
  private lastLocalEditAt = -Infinity;
  private lastNewReminderAt = -Infinity;
  private hasPrompted = false;
  private isRequested = false;
  private currentRun: Promise<void> | undefined;
  /** Set while a run waits for its queries to load. */
  private resumeRun: (() => void) | undefined;
  private readonly blockedState = createStore(() => false);

  readonly hasBlockedReminders: Observable<boolean> = {
    getSnapshot: this.blockedState.getState,
    subscribe: this.blockedState.subscribe,
  };

  constructor(options: ReconcilerOptions) {
    const { session, clock, system } = options;
    this.options = options;
    this.schedule = new ReminderSchedule(system, clock.getTime);
    session.subscribe(this.requestRun);
    system.permission.subscribe(this.requestRun);
    clock.localTime.subscribe(() => this.handleClockChange());
    this.currentRun = this.runUntilIdle(START_DELAY_MS);
  }

  /** Resolves once the schedule reflects everything that happened before the call. */
  readonly requestRun = (): Promise<void> => {
    this.isRequested = true;
    this.resumeRun?.();
    this.currentRun ??= this.runUntilIdle(CHANGE_DELAY_MS);
    return this.currentRun;
  };

  private handleClockChange(): void {
    const { date, timeZone, epochMs } = this.options.clock.localTime.getSnapshot();
    const isStale = date !== this.observer?.date || timeZone !== this.plannedZone;
    const hasFreeSlot = this.plan.some(({ triggerAt }) => triggerAt <= epochMs);
    if (this.observer && (isStale || hasFreeSlot)) void this.requestRun();
  }

  private async runUntilIdle(firstDelayMs: number): Promise<void> {
    let delayMs = firstDelayMs;
    try {
      do {
        await this.options.waitInForeground(delayMs);
        delayMs = CHANGE_DELAY_MS;
        this.isRequested = false;
        await this.reconcileOnce();
      } while (this.isRequested);
    } finally {
      this.currentRun = undefined;
    }
  }

  private async reconcileOnce(): Promise<void> {
    const { system } = this.options;
    const session = this.options.session.getSnapshot();
    const permission = system.permission.getSnapshot();
    if (session.status !== 'signed-in') {
      this.stopObserving();
      if (session.status === 'signed-out') await system.clearNotifications();
    } else if (permission === 'denied' || permission === 'unsupported') {
      this.stopObserving();
      await this.schedule.applyPlan([]);
    } else {
      await this.reconcileStore(session.store);
    }
    this.blockedState.setState(permission === 'undetermined' && this.plan.length > 0 && !this.hasPrompted);
  }

  private async reconcileStore(store: DataStore): Promise<void> {
    const permission = this.options.system.permission.getSnapshot();
    const sources = this.observeSources(store).getSources();
    if (!sources || permission === 'loading') return new Promise((resolve) => (this.resumeRun = resolve));

    // The reminders of an account's first plan were set earlier, unless an edit came while it loaded.
    const isInitialState = this.plannedZone === undefined && this.lastLocalEditAt === -Infinity;
    const previousKeys = new Set(this.plan.map(({ key }) => key));
    this.plan = await this.computePlan(sources);
    if (!isInitialState && this.plan.some(({ key }) => !previousKeys.has(key)))
      this.lastNewReminderAt = this.options.clock.getTime();
    if (permission === 'undetermined') this.promptIfReminderWasSet();
    else await this.schedule.applyPlan(this.plan);
  }

  private observeSources(store: DataStore): SourceObserver {
    const { clock, system } = this.options;
    const { date } = clock.localTime.getSnapshot();
    if (this.observer?.store === store && this.observer.date === date) return this.observer;
    this.observer?.close();
    this.observer = new SourceObserver(store, date, {
      onChange: this.requestRun,
      onLocalEdit: () => {
        this.lastLocalEditAt = clock.getTime();
        // This comes once the edit is stored, which on a slow disk is after its reminder was planned.
        if (system.permission.getSnapshot() === 'undetermined') this.promptIfReminderWasSet();
      },
    });
    return this.observer;
  }

  private stopObserving(): void {
    this.observer?.close();
    this.observer = undefined;
    this.plan = [];
    this.plannedZone = undefined;
    this.lastLocalEditAt = -Infinity;
  }

  private async computePlan(sources: ReminderSources): Promise<Reminder[]> {
    const { clock, getFormatter, waitInForeground } = this.options;
    const { timeZone } = clock.localTime.getSnapshot();
    this.plannedZone = timeZone;
    const planner = planReminders(sources, { now: clock.getTime(), timeZone, formatter: getFormatter() });
    for (let sliceStart = performance.now(); ;) {
      const step = planner.next();
      if (step.done) return step.value;
      if (performance.now() - sliceStart < TIME_SLICE_MS) continue;
      await waitInForeground(0);
      sliceStart = performance.now();
    }
  }

  /** Covers every way of setting a reminder: a form, an add line, an import or a rest timer. */
  private promptIfReminderWasSet(): void {
    const { clock, system } = this.options;
    const earlierTime = Math.min(this.lastLocalEditAt, this.lastNewReminderAt);
    if (this.hasPrompted || clock.getTime() - earlierTime >= LOCAL_EDIT_WINDOW_MS) return;
    this.hasPrompted = true;
    void system.requestPermission();
  }
}
