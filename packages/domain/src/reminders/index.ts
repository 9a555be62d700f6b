export * from './entities.ts';
export * from './event-lead.ts';
export * from './leads.ts';
export * from './plan-reminders.ts';
export * from './sources.ts';
