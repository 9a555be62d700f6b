export { AddWorkoutExerciseScreen as default } from '../../../../features/fitness/editor/add-exercise-screen';
