import {
  calendarEntity,
  createSeries,
  eventEntity,
  eventExceptionEntity,
  isLongRunning,
  listTargetCalendars,
  pickUnusedColor,
  updateSeries,
  type Series,
  type StoredSeries,
} from '@all-one/domain/calendar';
import { MAX_NAME_LENGTH, pickFields } from '@all-one/domain/common';
import {
  compareStrings,
  createRecord,
  deleteRecord,
  readRows,
  selectAll,
  type Operation,
} from '@all-one/sync';
import { dequal } from 'dequal/lite';
import type ICAL from 'ical.js';
import { ImportError, quoteValue } from '../import-error.ts';
import { hashValues } from '../import/derived-ids.ts';
import { chooseDestination } from '../import/destination.ts';
import type { ItemSummary } from '../import/import-plan.ts';
import type { ImportSource, PlanBuilder } from '../import/plan-builder.ts';
import { validateFields } from '../import/record-fields.ts';
import { truncateText } from '../text/words.ts';
import { indexInSlices } from '../time-slices.ts';
import { parseIcs, reportAsDamaged, type IcsFile } from './parse-ics.ts';
import { applyOverrides, isCancelled, readSeries } from './read-series.ts';
import { getUid, readAllSeries } from './stored-series.ts';

interface EventPlanner {
  readonly plan: PlanBuilder;
  readonly file: IcsFile;
  readonly spaceId: string;
  readonly storedByUid: ReadonlyMap<string, StoredSeries>;
}

/** A named calendar gets one of that name. Events without one, such as an invitation, go to the user's first calendar. */
async function chooseCalendar(plan: PlanBuilder, name: string | undefined): Promise<string> {
  const { store, context } = plan.environment;
  const calendars = await readRows(store, selectAll(calendarEntity));
  const { id, ...fields } = name
    ? {
        id: context.generateId(),
        name: truncateText(name, MAX_NAME_LENGTH),
        color: pickUnusedColor(calendars),
      }
    : listTargetCalendars(calendars, context.userId).find(({ ownerId }) => ownerId === context.userId)!;
  const creation = createRecord(context, calendarEntity, pickFields(calendarEntity, fields), { id });
  return chooseDestination(plan, 'Calendar', calendars, creation).spaceId;
}

function summarizeSeries({ event }: Series): ItemSummary {
  return { title: event.title, date: event.timing.startDate, detail: event.repeat ? 'Repeats' : undefined };
}

function getContent({ event, exceptions }: Series, uid: string | null): Series {
  return {
    event: { ...pickFields(eventEntity, event), uid },
    exceptions: exceptions
      .map((exception) => pickFields(eventExceptionEntity, exception))
      .sort((left, right) => compareStrings(left.date, right.date)),
  };
}

/** `series` is null when the file cancels the event. */
function planSeries(
  { plan, spaceId }: EventPlanner,
  stored: StoredSeries | undefined,
  series: Series | null,
): void {
  const { context } = plan.environment;
  const createEvent = (targetSpaceId: string, content: Series, id: string): Operation[] =>
    createSeries(context, targetSpaceId, content, id).filter(({ entity }) => entity !== calendarEntity.name);

  if (!stored) {
    if (!series) return;
    const { event } = series;
    const id = `${isLongRunning(event) ? 'long-' : ''}${event.timing.startDate}-${hashValues(event.uid)}`;
    return plan.addItem(summarizeSeries(series), createEvent(spaceId, series, id));
  }

  const deletion = deleteRecord(eventEntity, stored.event);
  // Creating it again works for any member, whereas only the owner may restore.
  const undoOperations = [deletion, ...createEvent(stored.event.spaceId, stored, stored.event.id)];
  if (!series)
    return plan.addChange({
      kind: 'remove',
      summary: summarizeSeries(stored),
      operations: [deletion],
      undoOperations,
    });

  const content = getContent(series, stored.event.uid);
  if (dequal(content, getContent(stored, stored.event.uid))) return plan.addExisting(summarizeSeries(series));
  validateFields(eventEntity, content.event);
  plan.addChange({
    kind: 'update',
    summary: summarizeSeries(series),
    operations: updateSeries(context, stored, content),
    undoOperations,
  });
}

function planEventGroup(planner: EventPlanner, uid: string, components: readonly ICAL.Component[]): void {
  const { file, storedByUid } = planner;
  const readEvent = (component: ICAL.Component, eventUid: string): Series | null =>
    reportAsDamaged(() => (isCancelled(component) ? null : readSeries(component, eventUid, file)));
  const overrides = components.filter((component) => component.hasProperty('recurrence-id'));
  const master = components.filter((component) => !component.hasProperty('recurrence-id')).at(-1);
  const stored = storedByUid.get(uid);
  const series = master ? readEvent(master, uid) : stored;
  if (series !== undefined) {
    return planSeries(
      planner,
      stored,
      series && reportAsDamaged(() => applyOverrides(series, overrides, file)),
    );
  }

  // The user was invited to single occurrences of someone else's series.
  for (const override of overrides) {
    const occurrenceUid = `${uid}/${override.getFirstProperty('recurrence-id')?.toJSON()[3]}`;
    planSeries(planner, storedByUid.get(occurrenceUid), readEvent(override, occurrenceUid));
  }
}

async function planCalendar(plan: PlanBuilder, text: string): Promise<void> {
  const { store, context } = plan.environment;
  const file = await parseIcs(plan, text);
  const spaceId = await chooseCalendar(plan, file.name);
  const allSeries = await readAllSeries(store);
  // An event may have been moved to another of the user's calendars. One in the destination takes precedence.
  const storedSeries = [
    ...allSeries.filter(({ event }) => event.ownerId === context.userId),
    ...allSeries.filter(({ event }) => event.spaceId === spaceId),
  ];
  const planner = {
    plan,
    file,
    spaceId,
    storedByUid: await indexInSlices(storedSeries, ({ event }) => getUid(event)),
  };
  await plan.readItems(
    file.eventsByUid,
    ([uid, [component]]) => quoteValue(String(component?.getFirstProperty('summary')?.toJSON()[3] ?? uid)),
    ([uid, components]) => planEventGroup(planner, uid, components),
  );
  if (/RANGE=THISANDFUTURE/i.test(text)) {
    plan.notices.push('A change to “this and all later” occurrences is applied only to the first of them.');
  }
}

export function recognizeCalendar(text: string): ImportSource | null {
  if (!/^BEGIN:VCALENDAR/im.test(text.slice(0, 1000)) || /^.*,/.test(text)) return null;
  if (!/^BEGIN:VEVENT/im.test(text)) throw new ImportError('This calendar has no events.');
  return { formatName: 'Calendar (ICS)', module: 'calendar', fillPlan: (plan) => planCalendar(plan, text) };
}
