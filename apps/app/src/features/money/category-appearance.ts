import type { Category, CategoryAppearance } from '@all-one/domain/money';
import type { IconName } from '../../ui';

const UNCATEGORISED: CategoryAppearance = { name: 'Uncategorised', color: 'gray', icon: 'tag-outline' };

export const CATEGORY_ICONS: readonly IconName[] = [
  'tag-outline',
  'silverware-fork-knife',
  'cart-outline',
  'coffee-outline',
  'glass-cocktail',
  'bus',
  'car-outline',
  'airplane',
  'home-outline',
  'lightning-bolt-outline',
  'cellphone',
  'shopping-outline',
  'tshirt-crew-outline',
  'heart-outline',
  'dumbbell',
  'ticket-outline',
  'school-outline',
  'gift-outline',
  'paw',
  'baby-carriage',
  'hammer-wrench',
  'piggy-bank-outline',
  'briefcase-outline',
  'autorenew',
];

export function getCategoryAppearance(category: Category | null | undefined): CategoryAppearance {
  return category ?? UNCATEGORISED;
}
