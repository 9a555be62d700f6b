export { NewBillScreen as default } from '../../../../features/money/bill-form';
