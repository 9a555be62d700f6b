import type { ReactNode } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { usePalette } from './theme/theme';

export function Spinner({ label, ...props }: ActivityIndicatorProps & { label: string }): ReactNode {
  return <ActivityIndicator aria-label={label} color={usePalette().accent} {...props} />;
}
