import { registerRootComponent } from 'expo';
import { App } from './app';
import type { AppServices } from './services/app-services';

/** An entry point builds the services, real or stand-in, and hands them in here. */
export function startApp(services: AppServices): void {
  registerRootComponent(() => <App services={services} />);
}
