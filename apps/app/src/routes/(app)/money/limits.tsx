export { LimitsScreen as default } from '../../../features/money/limits-screen';
