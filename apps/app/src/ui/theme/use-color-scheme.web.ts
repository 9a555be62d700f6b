import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import type { ColorScheme } from './palette';

/** Never read its `matches`: Chromium sends no event for a change that a read has already seen. */
const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');

function subscribeToScheme(listener: () => void): () => void {
  darkSchemeQuery.addEventListener('change', listener);
  return () => darkSchemeQuery.removeEventListener('change', listener);
}

function getColorScheme(): ColorScheme {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

/** React Native for Web's own hook resubscribes on every render, so a nested one can miss a change. */
export function useColorScheme(): ColorScheme {
  return useSyncExternalStore(subscribeToScheme, getColorScheme);
}
