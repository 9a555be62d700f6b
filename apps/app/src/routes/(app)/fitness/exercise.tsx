export { ExerciseScreen as default } from '../../../features/fitness/progress/exercise-screen';
