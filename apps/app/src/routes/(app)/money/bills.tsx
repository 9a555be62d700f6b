export { BillsScreen as default } from '../../../features/money/bills-screen';
