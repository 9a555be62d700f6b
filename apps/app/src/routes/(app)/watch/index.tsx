export { WatchListsScreen as default } from '../../../features/watch/watch-lists-screen';
