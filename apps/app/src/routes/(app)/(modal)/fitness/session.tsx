export { SessionScreen as default } from '../../../../features/fitness/session/session-screen';
