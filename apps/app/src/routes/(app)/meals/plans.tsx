export { MealPlansScreen as default } from '../../../features/meals/plans-screen';
