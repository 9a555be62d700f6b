export { EditSavedMealScreen as default } from '../../../../features/meals/saved-meal-form';
