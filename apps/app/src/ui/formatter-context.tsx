import { useCalendars, useLocales } from 'expo-localization';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { createFormatter, type Formatter } from './formatter';

const FormatterContext = createContext<Formatter | null>(null);

export function FormatterProvider({ children }: { children: ReactNode }): ReactNode {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const formatter = useMemo(
    () => createFormatter(languageTag, uses24hourClock),
    [languageTag, uses24hourClock],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

/** Formats numbers, money, dates and times for the device's locale. */
export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter was called outside FormatterProvider');
  return formatter;
}
