import {
  editSet,
  formatFigure,
  parseFigure,
  type ContentEntities,
  type FigureName,
  type SetEntry,
} from '@all-one/domain/fitness';
import { useState } from 'react';
import { useCommandContext } from '../../../services';
import { useMutations } from '../../../ui';
import { useFitnessFormatter } from '../../../ui/fitness/use-fitness-formatter';

interface TypedFigure {
  readonly name: FigureName;
  readonly text: string;
  readonly isValid: boolean;
}

interface SetInput {
  /** The first figure whose text is invalid, and so was not stored. */
  readonly invalidName: FigureName | undefined;
  readonly getText: (name: FigureName) => string;
  readonly changeText: (name: FigureName, text: string) => void;
  /** Shows the stored figures again in place of valid text. */
  readonly endEditing: () => void;
}

/** Stores each valid keystroke, so that nothing is lost if the app is killed, and keeps the text as typed. */
export function useSetInput(content: ContentEntities, set: SetEntry): SetInput {
  const context = useCommandContext();
  const { transact } = useMutations();
  const format = useFitnessFormatter();
  const [typedFigures, setTypedFigures] = useState<readonly TypedFigure[]>([]);

  function changeText(name: FigureName, text: string): void {
    const changes = parseFigure(name, text, format);
    const isValid = changes !== null && !(set.isCompleted && changes.reps === null);
    setTypedFigures([...typedFigures.filter((figure) => figure.name !== name), { name, text, isValid }]);
    if (isValid) void transact(editSet(context, content, set, changes));
  }

  return {
    invalidName: typedFigures.find(({ isValid }) => !isValid)?.name,
    getText: (name) =>
      typedFigures.find((figure) => figure.name === name)?.text ?? formatFigure(name, set, format),
    changeText,
    endEditing: () => setTypedFigures(typedFigures.filter(({ isValid }) => !isValid)),
  };
}
