export { EditTransactionScreen as default } from '../../../../features/money/transaction-form';
