import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import type { ColorScheme } from './palette';

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getColorScheme(): ColorScheme {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

/** React Native for Web's own hook resubscribes on every render, so a nested one can miss a change. */
export function useColorScheme(): ColorScheme {
  return useSyncExternalStore(subscribeToAppearance, getColorScheme);
}
