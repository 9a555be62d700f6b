import { Expo } from 'expo-server-sdk';
import { Agent } from 'undici';
import type { Settings } from '../settings.ts';

export type PushClient = Expo;

const TIMEOUT_MS = 10_000;

/** Returns null, which turns push off, unless an access token is set. */
export function createPushClient({ expoAccessToken }: Pick<Settings, 'expoAccessToken'>): PushClient | null {
  if (!expoAccessToken) return null;
  return new Expo({
    accessToken: expoAccessToken,
    httpAgent: new Agent({ headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS }),
  });
}
