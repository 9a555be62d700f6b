export { ProfileSetupScreen as default } from '../../features/account/profile-setup-screen';
