export { EditBillScreen as default } from '../../../../features/money/bill-form';
