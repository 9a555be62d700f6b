export { NewCategoryScreen as default } from '../../../../features/money/category-form';
