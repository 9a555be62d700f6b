export { TrendScreen as default } from '../../../features/money/trend-screen';
