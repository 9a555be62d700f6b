import { groupItemsByDate } from '@all-one/domain/calendar';
import { addDays } from '@all-one/domain/common';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, spacing, Text, useFormatter, VStack } from '../../../ui';
import { useCalendarItems } from '../use-calendar-items';
import { DayList } from './day-list';
import type { ViewProps } from './view-props';

const INITIAL_DAY_COUNT = 30;
const MAX_EXTENSION_DAYS = 365;

function AgendaList({ date, addAction }: ViewProps): ReactNode {
  const { formatDate } = useFormatter();
  const [dayCount, setDayCount] = useState(INITIAL_DAY_COUNT);
  const range = { from: date, to: addDays(date, dayCount) };
  const loadedItems = useCalendarItems(range);
  // The earlier rows stay while a longer range loads, so that the list keeps its scroll position.
  const [earlierItems, setEarlierItems] = useState<typeof loadedItems>();
  const items = loadedItems ?? earlierItems;

  function extendRange(): void {
    setEarlierItems(items);
    setDayCount(dayCount + Math.min(2 * dayCount, MAX_EXTENSION_DAYS));
  }

  const footer = (
    <VStack style={styles.footer}>
      <Text tone="mutedText">{`Shown up to ${formatDate(range.to, 'medium')}`}</Text>
      <Button label="Show more" onPress={extendRange} />
    </VStack>
  );
  return (
    <DayList days={items && [...groupItemsByDate(items, range)]} footer={footer} addAction={addAction} />
  );
}

/** Everything from `date` on. */
export function AgendaView(props: ViewProps): ReactNode {
  return <AgendaList key={props.date} {...props} />;
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', padding: spacing.lg } });
