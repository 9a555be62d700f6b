export { EditCategoryScreen as default } from '../../../../features/money/category-form';
