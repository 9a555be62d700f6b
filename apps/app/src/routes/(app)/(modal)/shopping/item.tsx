export { EditItemScreen as default } from '../../../../features/shopping/item-form';
