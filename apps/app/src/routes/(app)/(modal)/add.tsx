export { AddLineScreen as default } from '../../../features/add-line/add-line-screen';
