import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import type { FocusScopeProps } from './focus-scope';

/** Gives a sheet the dialog role, keeps keyboard focus inside it, and closes it on Escape. */
export function FocusScope({ label, onDismiss, children }: FocusScopeProps): ReactNode {
  const [opener] = useState(() => document.activeElement);
  const contentRef = useRef<HTMLDivElement>(null);
  const initialFocusRef = useRef<HTMLElement>(null);

  // A menu that closes as this sheet opens takes the focus back from an `autoFocus` field.
  useLayoutEffect(() => {
    const content = contentRef.current;
    initialFocusRef.current =
      content && (content.querySelector(':focus') ?? content.querySelector('[aria-label=Close]'));
  }, []);

  // The modal itself restores the focus only if no field in it had `autoFocus`.
  useEffect(
    () => () => {
      if (document.activeElement === document.body && opener instanceof HTMLElement)
        opener.focus({ preventScroll: true });
    },
    [opener],
  );

  return (
    <Modal
      transparent
      aria-label={label}
      onRequestClose={onDismiss}
      onShow={() => initialFocusRef.current?.focus()}
    >
      <div ref={contentRef}>{children}</div>
    </Modal>
  );
}
