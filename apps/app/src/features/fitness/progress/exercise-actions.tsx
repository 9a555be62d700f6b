import {
  deleteExercise,
  exerciseEntity,
  findRenameIssue,
  listMergeTargets,
  mergeExercise,
  searchExercises,
  type Exercise,
} from '@all-one/domain/fitness';
import { editRecord, selectAll } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useQuery } from '../../../services';
import {
  FormSheet,
  ListRow,
  MenuButton,
  navigateBack,
  SearchBar,
  Sheet,
  spacing,
  Text,
  TextField,
  useMutations,
  useValidatedForm,
  VStack,
} from '../../../ui';

interface ExerciseSheetProps {
  readonly exercises: readonly Exercise[];
  readonly exercise: Exercise;
  readonly onDismiss: () => void;
}

export function useDeleteExercise(exercise: Exercise): () => void {
  const { deleteWithUndo } = useMutations();
  const exercises = useQuery(selectAll(exerciseEntity));
  return () => deleteWithUndo(deleteExercise(exercises ?? [], exercise), 'Exercise deleted');
}

function RenameSheet({ exercises, exercise, onDismiss }: ExerciseSheetProps): ReactNode {
  const { transact } = useMutations();
  const form = useValidatedForm({
    validate: exerciseEntity.validateFields,
    initialValues: exercise,
    onSubmit: async ({ name }, changes) =>
      findRenameIssue(exercises, exercise, name) ?? transact([editRecord(exerciseEntity, exercise, changes)]),
  });
  return (
    <FormSheet title="Rename exercise" form={form} onDismiss={onDismiss}>
      <TextField form={form} name="name" label="Name" autoFocus selectTextOnFocus />
    </FormSheet>
  );
}

function MergeSheet({ exercises, exercise, onDismiss }: ExerciseSheetProps): ReactNode {
  const { transact, showMessage } = useMutations();
  const [searchText, setSearchText] = useState('');
  const targets = listMergeTargets(exercises, exercise);

  async function mergeInto(target: Exercise): Promise<void> {
    onDismiss();
    if (await transact(mergeExercise(exercise, target)))
      showMessage(`Merged into ${target.name}`, {
        label: 'Undo',
        onPress: () => transact(mergeExercise(exercise, null)),
      });
  }

  return (
    <Sheet title="Merge into" onDismiss={onDismiss}>
      <VStack gap="md" style={styles.mergeHeader}>
        <Text tone="mutedText">
          {targets.length > 0
            ? `The history of ${exercise.name} moves to the exercise you choose.`
            : 'You have no other exercise of this kind yet.'}
        </Text>
        {targets.length > 0 && <SearchBar label="Search" value={searchText} onChangeText={setSearchText} />}
      </VStack>
      {searchExercises(targets, searchText).map((target) => (
        <ListRow key={target.id} title={target.name} onPress={() => mergeInto(target)} />
      ))}
    </Sheet>
  );
}

export function ExerciseActions(props: Omit<ExerciseSheetProps, 'onDismiss'>): ReactNode {
  const deleteShownExercise = useDeleteExercise(props.exercise);
  const [openSheet, setOpenSheet] = useState<'rename' | 'merge' | null>(null);

  function deleteAndClose(): void {
    navigateBack();
    deleteShownExercise();
  }

  return (
    <>
      <MenuButton
        title={props.exercise.name}
        actions={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setOpenSheet('rename') },
          { label: 'Merge into another exercise', icon: 'call-merge', onPress: () => setOpenSheet('merge') },
          {
            label: 'Delete exercise',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteAndClose,
          },
        ]}
      />
      {openSheet === 'rename' && <RenameSheet {...props} onDismiss={() => setOpenSheet(null)} />}
      {openSheet === 'merge' && <MergeSheet {...props} onDismiss={() => setOpenSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  mergeHeader: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
