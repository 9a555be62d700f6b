import { expect, test } from 'vitest';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import {
  addEvent,
  buildAllDayTiming,
  editOccurrences,
  eventEntity,
  getDefaultCalendarSpaceId,
} from '../calendar/index.ts';
import { appendEventLead, createLeadLookup, reminderLeadEntity } from './index.ts';

test.each([
  ['keeps the lead for both parts of a split series', 'following', null, { Gym: 60, Swim: 60 }],
  [
    'gives a chosen lead only to the later part of a split series',
    'following',
    { minutes: null },
    { Gym: 60, Swim: null },
  ],
  ['gives a chosen lead to a series that is not split', 'all', { minutes: 5 }, { Swim: 5 }],
])('an edit %s', async (_, scope, chosenLead, expectedLeads) => {
  const { store, context, readAll } = await createMemoryAccount();
  const saveEvent = async (operations, options) =>
    store.transact(await appendEventLead(store, context, operations, options));
  const fields = { title: 'Gym', timing: buildAllDayTiming('2027-02-03'), repeat: 'FREQ=WEEKLY' };
  await saveEvent(addEvent(context, getDefaultCalendarSpaceId(context.userId), fields), {
    chosenLead: { minutes: 60 },
  });

  const [event] = readAll(eventEntity);
  const target = { series: { event, exceptions: [] }, date: '2027-02-17', scope };
  await saveEvent(editOccurrences(context, target, { title: 'Swim' }), { eventId: event.id, chosenLead });
  const getLead = createLeadLookup(readAll(reminderLeadEntity));
  expect(Object.fromEntries(readAll(eventEntity).map(({ title, id }) => [title, getLead(id)]))).toEqual(
    expectedLeads,
  );
});
