import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';

/** True if the focused element was removed, or hidden with the previous screen. */
function isFocusLost(): boolean {
  const { activeElement, body } = document;
  return activeElement === body || activeElement?.getClientRects().length === 0;
}

/** Returns a ref for a screen's root. Focus enters it when it opens, and returns to its last control on Back. */
export function useScreenFocus(): RefObject<HTMLElement | null> {
  const screenRef = useRef<HTMLElement>(null);
  const lastControlRef = useRef<HTMLElement>(null);

  useFocusEffect(
    useCallback(() => {
      const screen = screenRef.current;
      if (!screen) return;
      function storeControl({ target }: FocusEvent): void {
        // Returning to a text field would raise a touch keyboard.
        const isControl = target instanceof HTMLElement && !target.matches('input, textarea');
        lastControlRef.current = isControl ? target : null;
      }
      screen.tabIndex = -1;
      screen.addEventListener('focusin', storeControl);
      const frameId = requestAnimationFrame(() => {
        for (const candidate of [lastControlRef.current, screen])
          if (isFocusLost()) candidate?.focus({ preventScroll: true });
      });
      return () => {
        cancelAnimationFrame(frameId);
        screen.removeEventListener('focusin', storeControl);
      };
    }, []),
  );

  return screenRef;
}
