export { LogWorkoutScreen as default } from '../../../../features/fitness/workouts/log-workout-screen';
