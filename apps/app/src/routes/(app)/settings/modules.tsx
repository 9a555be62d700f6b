export { ModulesScreen as default } from '../../../features/settings/modules-screen';
