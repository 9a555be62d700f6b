export { WatchListScreen as default } from '../../../features/watch/watch-list-screen';
