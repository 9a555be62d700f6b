export { FinishScreen as default } from '../../../../features/fitness/session/finish-screen';
