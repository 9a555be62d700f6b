import type { DescribedRecord } from '@all-one/domain/search';
import type { ReactNode } from 'react';
import { useToday } from '../services';
import { useFormatter } from './formatter-context';
import { IconTile } from './icon';
import { ListRow, type ListRowProps } from './list/list-row';
import { MODULE_APPEARANCES } from './modules';
import { SignedAmount } from './money/signed-amount';
import { Text } from './text';
import { AccentProvider } from './theme/theme';

/** Unique among the records of every entity and space. */
export function getRecordKey({ kind, row }: DescribedRecord): string {
  return `${kind.entity.name}/${row.spaceId}/${row.id}`;
}

/** Any module's record, in a list that mixes them. */
export function RecordRow({
  record: { kind, description },
  ...props
}: { record: DescribedRecord } & Pick<ListRowProps, 'endControl' | 'onPress'>): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const { title, details = [], date, status, payment } = description;
  const subtitle = [
    title && !payment && kind.label,
    status,
    date && formatRelativeDate(date, today),
    ...details,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      title={title || kind.label}
      subtitle={
        <Text tone="mutedText" numberOfLines={1}>
          {subtitle.replace(/\s*\n\s*/g, ', ')}
        </Text>
      }
      leading={
        <AccentProvider accent={kind.module}>
          <IconTile name={MODULE_APPEARANCES[kind.module].icon} />
        </AccentProvider>
      }
      trailing={payment && <SignedAmount payment={payment} />}
      {...props}
    />
  );
}
