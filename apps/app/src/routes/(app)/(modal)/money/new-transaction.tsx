export { NewTransactionScreen as default } from '../../../../features/money/transaction-form';
