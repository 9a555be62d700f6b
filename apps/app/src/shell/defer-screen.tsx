import type { ComponentType } from 'react';
import * as screens from './deferred-screens';

type ScreenName = keyof typeof screens;

const SCREENS: Readonly<Record<ScreenName, ComponentType>> = screens;

/** Returns a route's component. A phone has one bundle, and evaluates the screen's code on first use. */
export function deferScreen(name: ScreenName): ComponentType {
  return SCREENS[name];
}
