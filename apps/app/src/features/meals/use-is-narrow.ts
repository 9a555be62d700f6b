import { useWindowDimensions } from 'react-native';

/** The window width, at the default text size, below which four columns no longer hold a word. */
const MIN_FOUR_COLUMN_WIDTH = 310;

export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_FOUR_COLUMN_WIDTH;
}
