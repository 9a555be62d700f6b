export { WatchItemScreen as default } from '../../../features/watch/watch-item-screen';
