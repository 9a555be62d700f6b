import { getLocalTime } from '@all-one/domain/common';
import { schema } from '@all-one/domain/schema';
import { emptyTrash, listTrashEntries, restoreEntry, type TrashEntry } from '@all-one/domain/trash';
import { groupBy, type DeletedRecord } from '@all-one/sync';
import { useMemo, useState, type ReactNode } from 'react';
import { useLocalTime, useObservable, useSession } from '../../services';
import { Button, ConfirmSheet, ItemList, Screen, SectionHeader, useFormatter, useMutations } from '../../ui';
import { getRecordKey, RecordRow } from '../../ui/record-row';

type TrashItem = { readonly id: string } & (
  { readonly date: string; readonly entries: readonly TrashEntry[] } | { readonly entry: TrashEntry }
);

function listItemsByDate(entries: readonly TrashEntry[], timeZone: string): TrashItem[] {
  const entriesByDate = groupBy(entries, ({ deletedAt }) => getLocalTime(deletedAt, timeZone).date);
  return [...entriesByDate].flatMap(([date, dayEntries]) => [
    { id: date, date, entries: dayEntries },
    ...dayEntries.map((entry) => ({ id: getRecordKey(entry), entry })),
  ]);
}

function EmptyButton({ deletedRecords }: { deletedRecords: readonly DeletedRecord[] }): ReactNode {
  const { transact } = useMutations();
  // What is deleted elsewhere while the question is open is not part of the answer.
  const [recordsToErase, setRecordsToErase] = useState<readonly DeletedRecord[] | null>(null);

  async function eraseRecords(records: readonly DeletedRecord[]): Promise<void> {
    for (const operations of emptyTrash(records)) if (!(await transact(operations))) return;
  }

  return (
    <>
      <Button compact isDestructive label="Empty" onPress={() => setRecordsToErase(deletedRecords)} />
      {recordsToErase && (
        <ConfirmSheet
          title="Empty Recently deleted?"
          message="Everything here is erased from all your devices. This can't be undone."
          actions={[
            { label: 'Erase for good', isDestructive: true, onPress: () => eraseRecords(recordsToErase) },
          ]}
          onDismiss={() => setRecordsToErase(null)}
        />
      )}
    </>
  );
}

export function TrashScreen(): ReactNode {
  const { store } = useSession();
  const { transact, showMessage } = useMutations();
  const { formatRelativeDate } = useFormatter();
  const { date: today, timeZone } = useLocalTime();
  const deletedQuery = useMemo(() => store.queryDeleted(schema.entities), [store]);
  const deletedRecords = useObservable(deletedQuery);
  const items = deletedRecords && listItemsByDate(listTrashEntries(deletedRecords), timeZone);

  async function restoreAll(entries: readonly TrashEntry[]): Promise<void> {
    const outcomes = await Promise.all(
      entries.map((entry) => transact(restoreEntry(entry, deletedRecords ?? []))),
    );
    if (outcomes.every(Boolean)) showMessage(`${entries.length} restored`);
  }

  async function restoreAndReport(entry: TrashEntry): Promise<void> {
    const { label, entity } = entry.kind;
    if (await transact(restoreEntry(entry, deletedRecords ?? [])))
      showMessage(entity.shareable ? `${label} restored, for you alone` : `${label} restored`);
  }

  return (
    <Screen
      title="Recently deleted"
      subtitle="Kept for 30 days"
      headerActions={
        deletedRecords && items?.length ? <EmptyButton deletedRecords={deletedRecords} /> : undefined
      }
    >
      <ItemList
        items={items}
        renderItem={(item) =>
          'date' in item ? (
            <SectionHeader title={formatRelativeDate(item.date, today)}>
              {item.entries.length > 1 && (
                <Button
                  compact
                  label={`Restore all ${item.entries.length}`}
                  onPress={() => restoreAll(item.entries)}
                />
              )}
            </SectionHeader>
          ) : (
            <RecordRow
              record={item.entry}
              endControl={
                <Button
                  compact
                  label="Restore"
                  accessibilityLabel={`Restore ${item.entry.description.title || item.entry.kind.label}`}
                  onPress={() => restoreAndReport(item.entry)}
                />
              }
            />
          )
        }
        empty={{ icon: 'delete-restore', message: 'What you delete can be restored from here.' }}
      />
    </Screen>
  );
}
