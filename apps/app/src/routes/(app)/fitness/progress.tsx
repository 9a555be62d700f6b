export { ProgressScreen as default } from '../../../features/fitness/progress/progress-screen';
