export { NewSavedEventScreen as default } from '../../../../features/calendar/forms/saved-event-form';
