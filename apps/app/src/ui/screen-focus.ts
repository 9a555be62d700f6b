import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';

/** A phone's native stack moves the screen reader's focus between screens by itself. */
export function useScreenFocus(): RefObject<ComponentRef<typeof View> | null> | undefined {
  return undefined;
}
