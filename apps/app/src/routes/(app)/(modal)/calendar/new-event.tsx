export { NewEventScreen as default } from '../../../../features/calendar/forms/new-event-form';
