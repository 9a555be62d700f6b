export { NewMealScreen as default } from '../../../../features/meals/meal-form';
