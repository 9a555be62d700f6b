export { EditMealScreen as default } from '../../../../features/meals/meal-form';
