import type { ReactNode } from 'react';
import { DonutChart, HStack, usePalette } from '../../ui';

/** One segment for each of the seven modules. */
const SEGMENT_COLORS = ['indigo', 'blue', 'teal', 'green', 'yellow', 'orange', 'pink'] as const;

export function Logo(): ReactNode {
  const palette = usePalette();
  const slices = SEGMENT_COLORS.map((color) => ({ id: color, value: 1, color: palette.named[color].solid }));
  return (
    <HStack>
      <DonutChart label="All One" slices={slices} size={64} thickness={14} />
    </HStack>
  );
}
