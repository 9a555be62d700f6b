export { ScheduleWorkoutScreen as default } from '../../../../features/fitness/templates/schedule-screens';
