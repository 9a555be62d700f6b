export { StampScreen as default } from '../../../../features/calendar/forms/stamp-form';
