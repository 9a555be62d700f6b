export { CodeSignInScreen as default } from '../../features/account/mailed-code-screens';
