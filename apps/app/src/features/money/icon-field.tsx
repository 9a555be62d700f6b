import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  FieldGroup,
  HStack,
  Icon,
  MIN_TOUCH_SIZE,
  radius,
  Touchable,
  useField,
  usePalette,
  type FieldProps,
  type IconName,
} from '../../ui';

const CATEGORY_ICONS: readonly IconName[] = [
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

export function IconField<Values>({ form, name, label }: FieldProps<Values>): ReactNode {
  const palette = usePalette();
  const { value, onChange } = useField<string>(form, name);
  return (
    <FieldGroup label={label}>
      <HStack wrap gap="sm" role="radiogroup" aria-label={label}>
        {CATEGORY_ICONS.map((icon) => (
          <Touchable
            key={icon}
            isRounded
            role="radio"
            aria-label={icon.replace('-outline', '').replaceAll('-', ' ')}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={[styles.option, { backgroundColor: icon === value ? palette.accent : palette.panel }]}
          >
            <Icon name={icon} color={icon === value ? palette.background : palette.text} />
          </Touchable>
        ))}
      </HStack>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
