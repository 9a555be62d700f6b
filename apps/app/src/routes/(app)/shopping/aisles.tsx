export { AislesScreen as default } from '../../../features/shopping/aisles-screen';
