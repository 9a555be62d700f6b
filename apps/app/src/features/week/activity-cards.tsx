import { formatCount } from '@all-one/domain/common';
import { selectDoneWorkouts, summarizeWorkoutWeek } from '@all-one/domain/fitness';
import { selectWatchedBetween } from '@all-one/domain/watch';
import { convertToCompletionRange } from '@all-one/domain/week';
import type { ReactNode } from 'react';
import { useLocalTime, useQuery } from '../../services';
import { Text, useFormatter } from '../../ui';
import { formatWorkoutDuration } from '../../ui/fitness/use-fitness-formatter';
import { ModuleCard } from '../../ui/module-card';
import { useItemEntries } from '../../ui/plan/use-plan-entries';
import { WeekFigure, type WeekCardProps } from './week-figure';

interface CountSummaryProps {
  readonly noun: string;
  /** Undefined while loading. */
  readonly items: readonly unknown[] | undefined;
  readonly previousItems: readonly unknown[] | undefined;
  readonly detail?: string;
}

function CountSummary({ noun, items, previousItems, detail }: CountSummaryProps): ReactNode {
  if (!items || !previousItems) return null;
  return (
    <>
      <WeekFigure value={formatCount(items.length, noun)} previousValue={previousItems.length} />
      {detail ? (
        <Text tone="mutedText" numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </>
  );
}

export function WorkoutsCard({ week, previousWeek }: WeekCardProps): ReactNode {
  const { formatNumber } = useFormatter();
  const workouts = useQuery(selectDoneWorkouts({ from: previousWeek.from, to: week.to }));
  const [current, previous] = [week, previousWeek].map(
    ({ from }) => workouts && summarizeWorkoutWeek(workouts, from),
  );
  const detail = [
    current?.durationSec && formatWorkoutDuration(current.durationSec),
    current?.calories && `${formatNumber(current.calories)} kcal`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ModuleCard
      module="fitness"
      title="Training"
      summary={
        <CountSummary
          noun="workout"
          items={current?.workouts}
          previousItems={previous?.workouts}
          detail={detail}
        />
      }
    />
  );
}

export function TasksCard({ week, previousWeek }: WeekCardProps): ReactNode {
  const { timeZone } = useLocalTime();
  const entries = useItemEntries(convertToCompletionRange(week, timeZone));
  const previousEntries = useItemEntries(convertToCompletionRange(previousWeek, timeZone));
  return (
    <ModuleCard
      module="plan"
      title="Done"
      summary={<CountSummary noun="task" items={entries} previousItems={previousEntries} />}
    />
  );
}

export function WatchedCard({ week, previousWeek }: WeekCardProps): ReactNode {
  const items = useQuery(selectWatchedBetween(week));
  const previousItems = useQuery(selectWatchedBetween(previousWeek));
  const detail = items?.map(({ title }) => title).join(' · ');
  return (
    <ModuleCard
      module="watch"
      title="Watched"
      summary={<CountSummary noun="title" items={items} previousItems={previousItems} detail={detail} />}
    />
  );
}
