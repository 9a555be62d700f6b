export { NewItemScreen as default } from '../../../../features/plan/item-form';
