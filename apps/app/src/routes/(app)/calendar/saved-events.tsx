export { SavedEventsScreen as default } from '../../../features/calendar/saved-events-screen';
