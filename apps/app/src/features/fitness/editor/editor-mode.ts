import { TEMPLATE_CONTENT, WORKOUT_CONTENT, type ContentEntities } from '@all-one/domain/fitness';

/** A template has no ticks, and only an active workout has a rest timer. */
export type EditorMode = 'active' | 'done' | 'template';

export function getContentEntities(mode: EditorMode): ContentEntities {
  return mode === 'template' ? TEMPLATE_CONTENT : WORKOUT_CONTENT;
}
