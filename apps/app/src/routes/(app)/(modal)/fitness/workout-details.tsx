export { WorkoutDetailsScreen as default } from '../../../../features/fitness/workouts/details-screen';
