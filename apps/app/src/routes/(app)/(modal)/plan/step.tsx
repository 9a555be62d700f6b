export { EditStepScreen as default } from '../../../../features/plan/step-form';
