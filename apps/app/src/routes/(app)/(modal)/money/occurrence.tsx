export { EditOccurrenceScreen as default } from '../../../../features/money/transaction-form';
