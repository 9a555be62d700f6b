import type { ReactElement, ReactNode } from 'react';
import { AccentProvider, ACCENTS, type AccentName } from '../ui';

/** Returns the first path segment that is not a group: "money" for "(modal)/money/category". */
export function getModuleName(segments: readonly string[]): string {
  return segments.find((segment) => !segment.startsWith('(')) ?? 'index';
}

/** A navigator's `screenLayout` that gives each screen its module's accent. */
export function renderWithAccent({
  route,
  children,
}: {
  route: { name: string };
  children: ReactNode;
}): ReactElement {
  const moduleName = getModuleName(route.name.split('/'));
  return (
    <AccentProvider accent={moduleName in ACCENTS ? (moduleName as AccentName) : 'home'}>
      {children}
    </AccentProvider>
  );
}
