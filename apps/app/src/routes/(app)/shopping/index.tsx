export { ShoppingListsScreen as default } from '../../../features/shopping/lists-screen';
