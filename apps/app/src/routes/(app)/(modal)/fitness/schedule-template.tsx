export { ScheduleTemplateScreen as default } from '../../../../features/fitness/templates/schedule-screens';
