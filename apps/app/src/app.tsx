import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesContext, type AppServices } from './services/app-services';

const routes = require.context('./routes');

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
