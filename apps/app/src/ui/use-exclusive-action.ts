import { useRef } from 'react';

/** Ignores calls made while an earlier one is pending, so that a double tap acts once. */
export function useExclusiveAction<Input>(action: (input: Input) => Promise<void>): (input: Input) => void {
  const isPendingRef = useRef(false);
  return (input) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    void action(input).finally(() => (isPendingRef.current = false));
  };
}
