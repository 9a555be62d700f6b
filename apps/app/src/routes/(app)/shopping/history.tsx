export { HistoryScreen as default } from '../../../features/shopping/history-screen';
