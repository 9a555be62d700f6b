import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../buttons';
import { navigateBack } from '../navigation';
import { Screen, ScrollBody } from '../screen';
import { Sheet } from '../sheet/sheet';
import { DiscardSheet, useDiscardGuard } from './discard-guard';
import { SubmitContext } from './text-fields';
import type { Form } from './use-validated-form';

interface FormContainerProps {
  readonly title: string;
  readonly form: Pick<Form<unknown>, 'control' | 'submit'>;
  readonly submitLabel?: string;
  readonly children: ReactNode;
}

interface FormScreenProps extends FormContainerProps {
  /** Adds a "Delete" button, which also closes the form. */
  readonly onDelete?: () => void;
  /** Like `onDelete`, for a delete that first asks a question. The form closes if it resolves with true. */
  readonly onRequestDelete?: () => Promise<boolean>;
  /** Navigates after a successful submit. Goes back by default. */
  readonly onSaved?: () => void;
  readonly headerActions?: ReactNode;
}

/** A full-screen form, for a route in `(modal)`. It asks before unsaved changes are discarded. */
export function FormScreen({
  title,
  form,
  submitLabel = 'Save',
  onDelete,
  onRequestDelete,
  onSaved = navigateBack,
  headerActions,
  children,
}: FormScreenProps): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const { isClosing, closeScreen, discardSheet } = useDiscardGuard(isDirty);

  async function submitForm(): Promise<void> {
    if (!isClosing && (await form.submit())) closeScreen(onSaved);
  }

  async function deleteAndClose(): Promise<void> {
    if (onRequestDelete && !(await onRequestDelete())) return;
    closeScreen(navigateBack);
    onDelete?.();
  }

  return (
    <Screen
      variant="modal"
      title={title}
      headerActions={
        <>
          {(onDelete ?? onRequestDelete) && (
            <IconButton icon="trash-can-outline" label="Delete" onPress={deleteAndClose} />
          )}
          {headerActions}
        </>
      }
      footer={<Button mode="contained" label={submitLabel} onPress={submitForm} />}
    >
      <SubmitContext value={submitForm}>
        <ScrollBody padded>{children}</ScrollBody>
      </SubmitContext>
      {discardSheet}
    </Screen>
  );
}

/** A form of one or two fields in a bottom sheet, which a successful submit dismisses. */
export function FormSheet({
  title,
  form,
  submitLabel = 'Save',
  isDestructive,
  onDismiss,
  children,
}: FormContainerProps & { isDestructive?: boolean; onDismiss: () => void }): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function submitForm(): Promise<void> {
    if (await form.submit()) onDismiss();
  }

  return (
    <Sheet
      padded
      title={title}
      hasUnsavedInput={isDirty}
      onDismiss={isDirty ? () => setIsConfirmingDiscard(true) : onDismiss}
      footer={
        <Button
          mode="contained"
          label={submitLabel}
          isDestructive={isDestructive}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <SubmitContext value={submitForm}>{children}</SubmitContext>
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onDismiss} onDismiss={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}

/** Hides all that goes beyond a form's basic fields. */
export function MoreOptions({
  isInitiallyOpen = false,
  children,
}: {
  isInitiallyOpen?: boolean;
  children: ReactNode;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return isOpen ? (
    children
  ) : (
    <Button
      label="More options"
      icon="chevron-down"
      onPress={() => setIsOpen(true)}
      style={styles.moreOptions}
    />
  );
}

const styles = StyleSheet.create({ moreOptions: { alignSelf: 'flex-start' } });
