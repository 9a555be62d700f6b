import { useColorScheme as useSystemColorScheme } from 'react-native';
import type { ColorScheme } from './palette';

export function useColorScheme(): ColorScheme {
  return useSystemColorScheme() === 'dark' ? 'dark' : 'light';
}
