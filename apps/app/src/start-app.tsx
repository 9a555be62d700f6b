import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './app';
import type { AppServices } from './services/app-services';

/** An entry point builds the services, real or stand-in, and hands them in here. */
export function startApp(services: AppServices): void {
  // The root layout hides it once the stored session has loaded.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
