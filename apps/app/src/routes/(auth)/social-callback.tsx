export { SocialCallbackScreen as default } from '../../features/account/social-callback-screen';
