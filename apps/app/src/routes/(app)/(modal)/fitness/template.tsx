export { TemplateScreen as default } from '../../../../features/fitness/templates/template-screen';
