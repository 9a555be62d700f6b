export { EditItemScreen as default } from '../../../../features/plan/item-form';
