import type { AppServices } from '../../apps/app/src/services';
import { createSystemClock } from '../../apps/app/src/services/adapters/system-clock';
import { createJsonTitleCatalog } from '../titles/json-catalog.ts';
import { createConstant } from './create-constant';
import { createDemoAccounts, rejectAsUnreachable } from './demo-accounts';

export function createDemoServices(): AppServices {
  const clock = createSystemClock();
  const accounts = createDemoAccounts(clock);
  void accounts.restoreSession();
  return {
    accounts,
    clock,
    invites: {
      listInvites: async () => [],
      createInvite: rejectAsUnreachable,
      withdrawInvite: rejectAsUnreachable,
      previewInvite: rejectAsUnreachable,
      acceptInvite: rejectAsUnreachable,
    },
    monitoring: { setRoute() {}, reportError: console.error },
    notifications: {
      permission: createConstant('unsupported'),
      hasBlockedReminders: createConstant(false),
      canReceivePush: false,
      requestPermission: async () => {},
      openSettings: null,
      subscribeToTaps: () => () => {},
    },
    titleCatalog: createJsonTitleCatalog(),
    resolveUrl: (path) => path,
  };
}
