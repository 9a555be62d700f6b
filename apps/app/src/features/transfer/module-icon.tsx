import type { ImportModule } from '@all-one/domain/imports';
import type { ReactNode } from 'react';
import { AccentProvider, IconTile } from '../../ui';
import { getDestination } from './import-kinds';

export interface ModuleProps {
  readonly module: ImportModule;
}

export function ModuleIcon({ module }: ModuleProps): ReactNode {
  const { icon, accent } = getDestination(module);
  return (
    <AccentProvider accent={accent}>
      <IconTile name={icon} />
    </AccentProvider>
  );
}
