export { MoneySearchScreen as default } from '../../../features/money/search-screen';
