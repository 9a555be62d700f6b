export { EditTitleScreen as default } from '../../../../features/watch/title-form';
