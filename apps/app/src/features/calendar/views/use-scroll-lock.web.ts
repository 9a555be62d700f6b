import { useEffect, useEffectEvent } from 'react';

/**
 * A browser decides at the start of a touch whether it may scroll. Only a `touchmove` listener that
 * was registered before then can still stop it.
 */
export function useScrollLock(isLocked: boolean): { scrollEnabled: boolean } {
  const handleTouchMove = useEffectEvent((event: TouchEvent) => {
    if (isLocked && event.cancelable) event.preventDefault();
  });
  useEffect(() => {
    const listener = (event: TouchEvent): void => handleTouchMove(event);
    document.addEventListener('touchmove', listener, { passive: false });
    return () => document.removeEventListener('touchmove', listener);
  }, []);
  return { scrollEnabled: true };
}
