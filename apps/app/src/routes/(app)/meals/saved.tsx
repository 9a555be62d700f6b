export { SavedMealsScreen as default } from '../../../features/meals/saved-meals-screen';
