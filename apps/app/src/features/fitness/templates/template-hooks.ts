import {
  deleteTemplate,
  selectPlannedWorkouts,
  TEMPLATE_CONTENT,
  templateEntity,
  type ExerciseBlock,
  type Workout,
  type WorkoutTemplate,
} from '@all-one/domain/fitness';
import { useQuery, useRecord } from '../../../services';
import { useMutations } from '../../../ui';
import { useBlocks } from '../../../ui/fitness/workout-hooks';

/** Undefined while loading; null if the workout has no template or it was deleted. */
export function useWorkoutTemplate({
  spaceId,
  templateId,
}: Workout): { template: WorkoutTemplate; blocks: ExerciseBlock[] } | null | undefined {
  const template = useRecord(templateEntity, templateId === null ? null : { spaceId, id: templateId });
  const blocks = useBlocks(TEMPLATE_CONTENT, template);
  return template && blocks && { template, blocks };
}

export function useDeleteTemplate(template: WorkoutTemplate): () => void {
  const { deleteWithUndo } = useMutations();
  const plans = useQuery(selectPlannedWorkouts());
  return () => deleteWithUndo(deleteTemplate(template, plans ?? []), 'Template deleted');
}
