import type { BlockFrame } from '@all-one/domain/calendar';
import type { ViewStyle } from 'react-native';

export const HOUR_HEIGHT = 52;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
/** The width of the column of hour labels. */
export const GUTTER_WIDTH = 44;

export function getBlockStyle({ startMinute, endMinute, left, width }: BlockFrame): ViewStyle {
  return {
    position: 'absolute',
    top: startMinute * MINUTE_HEIGHT,
    height: (endMinute - startMinute) * MINUTE_HEIGHT,
    left: `${left * 100}%`,
    width: `${width * 100}%`,
    paddingVertical: 1,
    paddingRight: 1,
  };
}
