import type { ComponentType } from 'react';
import * as screens from './deferred-screens';

type ScreenName = keyof typeof screens;

const SCREENS: Readonly<Record<ScreenName, ComponentType>> = screens;

/** A phone has every screen in its one bundle. */
export function preloadScreens(): void {}

/** Returns a route's component. Its code is evaluated when the route first opens. */
export function deferScreen(name: ScreenName): ComponentType {
  return SCREENS[name];
}
