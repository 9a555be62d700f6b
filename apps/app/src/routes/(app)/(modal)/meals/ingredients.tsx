export { IngredientsScreen as default } from '../../../../features/meals/ingredients-screen';
