export { AddTemplateExerciseScreen as default } from '../../../../features/fitness/editor/add-exercise-screen';
