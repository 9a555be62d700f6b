export { MealWeekScreen as default } from '../../../features/meals/week-screen';
