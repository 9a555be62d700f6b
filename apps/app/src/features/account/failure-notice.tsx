import type { ReactNode } from 'react';
import { Notice } from '../../ui';

export function FailureNotice({
  message,
  onRetry,
}: {
  message: string | null;
  onRetry?: () => void;
}): ReactNode {
  return (
    message !== null && (
      <Notice isError message={message} action={onRetry && { label: 'Retry', onPress: onRetry }} />
    )
  );
}
