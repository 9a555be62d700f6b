export { NewSavedMealScreen as default } from '../../../../features/meals/saved-meal-form';
