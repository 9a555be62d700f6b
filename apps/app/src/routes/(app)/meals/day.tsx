export { MealDayScreen as default } from '../../../features/meals/day-screen';
