export { CalendarsScreen as default } from '../../../features/calendar/calendars-screen';
