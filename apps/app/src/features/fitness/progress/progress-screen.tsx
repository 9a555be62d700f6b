import { exerciseEntity, listOwnExercises, searchExercises, type Exercise } from '@all-one/domain/fitness';
import { selectAll } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../../services';
import {
  Icon,
  IconTile,
  ItemList,
  ListRow,
  openRecord,
  Screen,
  SearchBar,
  SectionHeader,
  spacing,
  type Action,
} from '../../../ui';
import { useWorkoutStarter } from '../../../ui/fitness/use-workout-starter';
import { SwipeRow } from '../../../ui/list/swipe-row';
import { EXERCISE_KIND_APPEARANCES } from '../labels';
import { useDeleteExercise } from './exercise-actions';
import { WeeklyOverview } from './weekly-overview';

function ExerciseRow({ exercise }: { exercise: Exercise }): ReactNode {
  return (
    <SwipeRow onDelete={useDeleteExercise(exercise)}>
      <ListRow
        title={exercise.name}
        leading={<IconTile name={EXERCISE_KIND_APPEARANCES[exercise.kind].icon} />}
        trailing={<Icon name="chevron-right" />}
        onPress={() => openRecord('/fitness/exercise', exercise)}
      />
    </SwipeRow>
  );
}

export function ProgressScreen(): ReactNode {
  const exercises = useQuery(selectAll(exerciseEntity));
  const starter = useWorkoutStarter();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const overview = (
    <>
      <WeeklyOverview />
      <SectionHeader title="Exercises" />
    </>
  );
  const startAction: Action = {
    label: 'Start workout',
    icon: 'play',
    onPress: () => starter.requestStart({ type: 'empty' }),
  };
  return (
    <Screen title="Progress">
      {(isSearching || exercises?.length !== 0) && (
        <View style={styles.search}>
          <SearchBar label="Search exercises" value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <ItemList
        items={exercises && searchExercises(listOwnExercises(exercises), searchText)}
        renderItem={(exercise) => <ExerciseRow exercise={exercise} />}
        header={isSearching ? undefined : overview}
        empty={
          isSearching
            ? { icon: 'magnify', message: 'No exercise matches.' }
            : { icon: 'chart-line', message: 'Each exercise you log gets a chart here.', action: startAction }
        }
      />
      {starter.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
