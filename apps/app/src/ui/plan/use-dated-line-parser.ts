import type { DatedLine, parseDatedLine } from '@all-one/domain/date-phrases';
import { useEffect, useState } from 'react';
import { useLocalTime } from '../../services';
import { useFormatter } from '../formatter-context';

type DatedLineParser = (text: string, options?: { allowsRepeat?: boolean }) => DatedLine | null;

interface ParserModule {
  readonly parseDatedLine: typeof parseDatedLine;
}

// chrono-node is large, and no screen needs it for its first paint.
function importParser(): Promise<ParserModule> {
  return import('@all-one/domain/date-phrases');
}

function isMonthFirstLocale(locale: string): boolean {
  const format = new Intl.DateTimeFormat(locale, { month: 'numeric', day: 'numeric', timeZone: 'UTC' });
  return /12.*31/.test(format.format(Date.UTC(2000, 11, 31)));
}

/** `parseDatedLine` for the device's clock and locale. Undefined until its code has loaded. */
export function useDatedLineParser(): DatedLineParser | undefined {
  const now = useLocalTime();
  const isMonthFirst = isMonthFirstLocale(useFormatter().locale);
  const [parserModule, setParserModule] = useState<ParserModule>();
  useEffect(() => void importParser().then(setParserModule), []);
  return (
    parserModule && ((text, options) => parserModule.parseDatedLine(text, { now, isMonthFirst, ...options }))
  );
}
