import type { Entity, Row } from '@all-one/sync';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../services';
import { EmptyState } from './empty-state';
import { navigateBack, useRecordParams } from './navigation';
import { Screen } from './screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not here">
      <EmptyState
        icon="map-marker-question-outline"
        message="This was deleted, or is no longer shared with you."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}

/** Renders `children` with the live record that the address names (see `openRecord`). */
export function RecordLoader<E extends Entity>({
  entity,
  children,
}: {
  entity: E;
  children: (row: Row<E>) => ReactNode;
}): ReactNode {
  const row = useRecord(entity, useRecordParams());
  // A screen that is closing because it deleted its own record should not flash the message.
  const isFocused = useIsFocused();
  if (row) return children(row);
  return row === null && isFocused ? <NotFoundScreen /> : null;
}
