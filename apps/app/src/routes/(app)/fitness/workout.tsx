export { WorkoutScreen as default } from '../../../features/fitness/workouts/workout-screen';
