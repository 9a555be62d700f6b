import type { SignedInDevice } from '@all-one/domain/account';
import Bowser from 'bowser';

/** The phone app's User-Agent is `AllOne (<model>)`. */
const APP_USER_AGENT_PATTERN = /^AllOne \((.{1,60})\)$/;

export function describeDevice(userAgent: string | null): Pick<SignedInDevice, 'name' | 'kind'> {
  const model = userAgent?.match(APP_USER_AGENT_PATTERN)?.[1];
  if (model) return { kind: 'app', name: model };
  const { browser, os } = userAgent ? Bowser.parse(userAgent) : {};
  return {
    kind: 'browser',
    name: [browser?.name, os?.name].filter(Boolean).join(' on ') || 'Unknown device',
  };
}
