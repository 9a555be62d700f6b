export { NewTitleScreen as default } from '../../../../features/watch/title-form';
