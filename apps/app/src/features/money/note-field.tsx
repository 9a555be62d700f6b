import {
  findCategoryOfNote,
  suggestNotes,
  type NoteSuggestion,
  type transactionEntity,
} from '@all-one/domain/money';
import type { FieldsOf } from '@all-one/sync';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { Chip, HStack, TextField, useFieldValue, VStack, type Form } from '../../ui';

export type TransactionForm = Form<FieldsOf<typeof transactionEntity>>;

/** Suggests earlier notes, and brings a note's category unless the user has chosen one. */
export function NoteField({
  form,
  earlierNotes,
}: {
  form: TransactionForm;
  earlierNotes: readonly NoteSuggestion[];
}): ReactNode {
  const note = useDeferredValue(useFieldValue(form, 'note'));
  const [suggestedCategoryId, setSuggestedCategoryId] = useState<string | null>(null);
  const suggestions = note ? suggestNotes(earlierNotes, note) : [];

  function suggestCategory(text: string): void {
    if (form.getValues().categoryId !== suggestedCategoryId) return;
    const categoryId = findCategoryOfNote(earlierNotes, text);
    setSuggestedCategoryId(categoryId);
    form.setValue('categoryId', categoryId);
  }

  function acceptSuggestion(text: string): void {
    form.setValue('note', text);
    suggestCategory(text);
  }

  return (
    <VStack gap="sm">
      <TextField form={form} name="note" label="Note" onChangeText={suggestCategory} />
      {suggestions.length > 0 && (
        <HStack wrap gap="sm">
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.note}
              icon="history"
              label={suggestion.note}
              onPress={() => acceptSuggestion(suggestion.note)}
            />
          ))}
        </HStack>
      )}
    </VStack>
  );
}
