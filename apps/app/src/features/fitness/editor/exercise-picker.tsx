import { formatCount, MAX_NAME_LENGTH } from '@all-one/domain/common';
import {
  EXERCISE_KINDS,
  exerciseEntity,
  findExerciseByName,
  listCommonExercises,
  listOwnExercises,
  searchExercises,
  type ExerciseChoice,
  type ExerciseKind,
} from '@all-one/domain/fitness';
import { generateId, selectAll } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useQuery } from '../../../services';
import {
  ActionSheet,
  Button,
  IconTile,
  ItemList,
  ListRow,
  Screen,
  SearchBar,
  SectionHeader,
  SegmentedControl,
  spacing,
  VStack,
} from '../../../ui';
import { EXERCISE_KIND_APPEARANCES } from '../labels';

const KIND_FILTERS = [
  { value: null, label: 'All' },
  ...EXERCISE_KINDS.map((value) => ({ value, label: EXERCISE_KIND_APPEARANCES[value].label })),
];

type PickerItem = ExerciseChoice | { readonly id: string; readonly title: string };

function CreateExerciseRow({
  name,
  onCreate,
}: {
  name: string;
  onCreate: (choice: ExerciseChoice) => void;
}): ReactNode {
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  return (
    <>
      <ListRow
        title={`Create “${name}”`}
        tone="accent"
        leading={<IconTile name="plus" />}
        onPress={() => setIsChoosingKind(true)}
      />
      {isChoosingKind && (
        <ActionSheet
          title={`What kind of exercise is ${name}?`}
          actions={EXERCISE_KINDS.map((kind) => ({
            ...EXERCISE_KIND_APPEARANCES[kind],
            onPress: () => onCreate({ id: generateId(), name, kind }),
          }))}
          onDismiss={() => setIsChoosingKind(false)}
        />
      )}
    </>
  );
}

/** Offers the user's own exercises, then common ones, then a new one with the typed name. */
export function ExercisePicker({
  onAdd,
}: {
  onAdd: (choices: readonly ExerciseChoice[]) => void;
}): ReactNode {
  const exercises = useQuery(selectAll(exerciseEntity));
  const [searchText, setSearchText] = useState('');
  const [kindFilter, setKindFilter] = useState<ExerciseKind | null>(null);
  const [selection, setSelection] = useState<readonly ExerciseChoice[]>([]);
  const ownExercises = listOwnExercises(exercises ?? []);
  const commonExercises = listCommonExercises(exercises ?? []);
  const typedName = searchText.trim();
  const isNewName = typedName !== '' && !findExerciseByName([...ownExercises, ...commonExercises], typedName);

  function buildSection(title: string, choices: readonly ExerciseChoice[]): PickerItem[] {
    const matches = searchExercises(choices, searchText).filter(
      ({ kind }) => kindFilter === null || kind === kindFilter,
    );
    return matches.length > 0 ? [{ id: title, title }, ...matches] : [];
  }

  function renderItem(item: PickerItem): ReactNode {
    if ('title' in item) return <SectionHeader title={item.title} />;
    const isSelected = selection.some(({ id }) => id === item.id);
    return (
      <ListRow
        title={item.name}
        leading={<IconTile name={EXERCISE_KIND_APPEARANCES[item.kind].icon} />}
        selection={{ role: 'checkbox', isSelected }}
        onPress={() =>
          setSelection(isSelected ? selection.filter(({ id }) => id !== item.id) : [...selection, item])
        }
      />
    );
  }

  return (
    <Screen
      variant="modal"
      title="Add exercise"
      subtitle={selection.map(({ name }) => name).join(', ')}
      footer={
        selection.length > 0 && (
          <Button
            mode="contained"
            label={`Add ${formatCount(selection.length, 'exercise')}`}
            onPress={() => onAdd(selection)}
          />
        )
      }
    >
      <VStack gap="sm" style={styles.filters}>
        <SearchBar
          label="Search or create"
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          selectTextOnFocus
        />
        <SegmentedControl label="Kind" options={KIND_FILTERS} value={kindFilter} onChange={setKindFilter} />
      </VStack>
      <ItemList
        key={`${kindFilter}/${searchText}`}
        items={
          exercises && [
            ...buildSection('Your exercises', ownExercises),
            ...buildSection('Common exercises', commonExercises),
          ]
        }
        renderItem={renderItem}
        header={
          isNewName ? (
            <CreateExerciseRow name={typedName} onCreate={(choice) => onAdd([...selection, choice])} />
          ) : undefined
        }
        empty={{ icon: 'magnify', message: 'No exercise matches.' }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
