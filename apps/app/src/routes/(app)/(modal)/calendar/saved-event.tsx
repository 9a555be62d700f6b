export { EditSavedEventScreen as default } from '../../../../features/calendar/forms/saved-event-form';
