export { YourWeekScreen as default } from '../../features/week/week-screen';
