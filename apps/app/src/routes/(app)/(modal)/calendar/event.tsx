export { EditEventScreen as default } from '../../../../features/calendar/forms/edit-event-form';
