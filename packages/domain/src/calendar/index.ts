export * from './bar-layout.ts';
export * from './block-layout.ts';
export * from './calendars.ts';
export * from './entities.ts';
export * from './event-commands.ts';
export * from './items.ts';
export * from './local-timing.ts';
export * from './occurrences.ts';
export * from './periods.ts';
export * from './queries.ts';
export * from './saved-events.ts';
export * from './series-records.ts';
export * from './series.ts';
export * from './stamps.ts';
export * from './time-zones.ts';
export * from './timing.ts';
export * from './wall-time.ts';

// By name, so that their arktype types are built on first use. `export *` builds them at once.
export {
  convertDraftToFields,
  convertFieldsToDraft,
  createEventDraft,
  DEFAULT_TIMES,
  findRepeatEndIssue,
  getToggledEndDate,
  moveDraftEnd,
  validateEventDraft,
} from './event-draft.ts';
export type * from './event-draft.ts';
export { convertToSavedEventDraft, validateSavedEventDraft } from './saved-event-draft.ts';
export type * from './saved-event-draft.ts';
