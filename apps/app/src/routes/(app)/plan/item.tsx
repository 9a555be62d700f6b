export { ItemScreen as default } from '../../../features/plan/item-screen';
