import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, ScrollBody, spacing, SubmitContext, Text, VStack } from '../../ui';
import { FailureNotice } from './failure-notice';
import { Logo } from './logo';
import type { AccountForm } from './use-account-form';

interface AuthScreenProps {
  readonly title: string;
  readonly description: string;
  readonly form: Pick<AccountForm<unknown>, 'control' | 'submit' | 'failureMessage'>;
  readonly submitLabel: string;
  /** Other ways forward, under the main button. */
  readonly alternatives?: ReactNode;
  readonly children: ReactNode;
}

/** The frame of each step of signing in and up. */
export function AuthScreen({
  title,
  description,
  form,
  submitLabel,
  alternatives,
  children,
}: AuthScreenProps): ReactNode {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <ScrollBody padded>
      <VStack role="main" gap="lg" style={styles.column}>
        <Logo />
        <VStack gap="sm" style={styles.introduction}>
          <Text role="heading" aria-level={1} variant="displaySmall">
            {title}
          </Text>
          <Text variant="bodyLarge" tone="mutedText">
            {description}
          </Text>
        </VStack>
        <SubmitContext value={form.submit}>{children}</SubmitContext>
        <FailureNotice message={form.failureMessage} onRetry={form.submit} />
        <Button mode="contained" label={submitLabel} loading={isSubmitting} onPress={form.submit} />
        {alternatives}
      </VStack>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, marginVertical: 'auto', alignSelf: 'center', padding: spacing.sm },
  introduction: { marginBottom: spacing.sm },
});
