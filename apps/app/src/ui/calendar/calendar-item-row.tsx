import type { CalendarItem } from '@all-one/domain/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../formatter-context';
import { Icon } from '../icon';
import { ListRow } from '../list/list-row';
import { usePalette } from '../theme/theme';
import { radius } from '../theme/tokens';
import { formatSpanTimes } from './format-span';

interface CalendarItemRowProps {
  readonly item: CalendarItem;
  /** The day that the row is listed under. */
  readonly date: string;
  readonly onPress: () => void;
}

export function CalendarItemRow({ item, date, onPress }: CalendarItemRowProps): ReactNode {
  const palette = usePalette();
  const formatter = useFormatter();
  return (
    <ListRow
      title={item.title}
      subtitle={[formatSpanTimes(item, date, formatter), item.detail].filter(Boolean).join(' · ')}
      leading={<View style={[styles.marker, { backgroundColor: palette.named[item.color].solid }]} />}
      trailing={item.icon && <Icon name={item.icon} size={18} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ marker: { width: 4, alignSelf: 'stretch', borderRadius: radius.full } });
