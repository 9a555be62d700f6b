export { ShoppingListScreen as default } from '../../../features/shopping/list-screen';
