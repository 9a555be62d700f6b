import type { SeriesScope } from '@all-one/domain/calendar';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Icon, ListRow, Sheet, type IconName } from '../../ui';

const SCOPE_OPTIONS: Readonly<Record<SeriesScope, { label: string; icon: IconName }>> = {
  single: { label: 'This one', icon: 'calendar-outline' },
  following: { label: 'This and later', icon: 'calendar-arrow-right' },
  all: { label: 'All', icon: 'calendar-multiple' },
};

interface Question {
  readonly title: string;
  readonly scopes: readonly SeriesScope[];
  readonly resolve: (scope: SeriesScope | null) => void;
}

interface ScopePrompt {
  /** Resolves with null if the user dismisses the question. With one scope there is nothing to ask. */
  readonly askScope: (title: string, scopes: readonly SeriesScope[]) => Promise<SeriesScope | null>;
  /** The caller renders it. */
  readonly scopeSheet: ReactNode;
}

export function useScopePrompt(): ScopePrompt {
  const [question, setQuestion] = useState<Question | null>(null);

  async function askScope(title: string, scopes: readonly SeriesScope[]): Promise<SeriesScope | null> {
    if (scopes.length <= 1) return scopes[0] ?? null;
    Keyboard.dismiss();
    return new Promise((resolve) => setQuestion({ title, scopes, resolve }));
  }

  function answerQuestion(scope: SeriesScope | null): void {
    setQuestion(null);
    question?.resolve(scope);
  }

  const scopeSheet = question && (
    <Sheet title={question.title} onDismiss={() => answerQuestion(null)}>
      {question.scopes.map((scope) => (
        <ListRow
          key={scope}
          title={SCOPE_OPTIONS[scope].label}
          leading={<Icon name={SCOPE_OPTIONS[scope].icon} />}
          onPress={() => answerQuestion(scope)}
        />
      ))}
    </Sheet>
  );
  return { askScope, scopeSheet };
}
