export { ResetPasswordScreen as default } from '../../features/account/mailed-code-screens';
