/** Returns whether a scroll view may scroll. On a phone, its `scrollEnabled` is enough to stop it. */
export function useScrollLock(isLocked: boolean): { scrollEnabled: boolean } {
  return { scrollEnabled: !isLocked };
}
