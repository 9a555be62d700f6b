import { registerRootComponent } from 'expo';
import { App } from './app';
import type { AppServices } from './services/app-services';
import { preloadScreens } from './shell/defer-screen.web';

export function startApp(services: AppServices): void {
  // React Native for Web catches exceptions as it loads. With the bundle's top level in their stack
  // traces, V8 parses the whole bundle again to find its source positions.
  queueMicrotask(() => {
    registerRootComponent(() => <App services={services} />);
    preloadScreens();
  });
}
