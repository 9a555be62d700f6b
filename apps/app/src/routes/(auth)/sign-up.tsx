export { SignUpScreen as default } from '../../features/account/mailed-code-screens';
