import { useState, type ReactNode } from 'react';
import { Button, Notice } from '../../ui';
import { FailureNotice } from './failure-notice';
import { useRequest } from './use-request';

interface SendCodeButtonProps {
  readonly label: string;
  readonly email: string;
  /** For when there is no other way forward. */
  readonly isProminent?: boolean;
  readonly onSend: () => Promise<void>;
}

export function SendCodeButton({ label, email, isProminent, onSend }: SendCodeButtonProps): ReactNode {
  const { isPending, failureMessage, sendRequest } = useRequest("Can't send a code right now");
  const [isSent, setIsSent] = useState(false);
  return (
    <>
      {isSent && !isPending && <Notice message={`We sent a code to ${email}.`} />}
      <FailureNotice message={failureMessage} />
      <Button
        mode={isProminent ? 'outlined' : 'text'}
        label={label}
        loading={isPending}
        onPress={() => sendRequest(onSend).then(setIsSent)}
      />
    </>
  );
}
