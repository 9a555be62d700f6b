export { TitleSearchScreen as default } from '../../../../features/watch/title-search-screen';
