import { createInitialRecords } from '@all-one/domain/account';
import { generateId, readRows, selectAll } from '@all-one/sync';
import { render } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { ExpoRoot } from 'expo-router';
import { Linking } from 'react-native';
import { createRealServices } from '../../../apps/app/src/services/adapters/create-real-services';
import { writeSecureValue } from '../../../apps/app/src/services/adapters/secure-storage';
import { ServicesContext } from '../../../apps/app/src/services/app-services';
import { buildSampleLife } from '../../../dev/sample/sample-life.ts';
import { createRandom } from '../../../dev/sample/sample-options.ts';
import { storeSample } from '../../../dev/sample/store-sample.ts';
import { settleScreen } from './interactions';
import { removeGroups, routeContext } from './route-files';

export const TODAY = '2027-01-13';

const PROFILE = { id: 'user-a', displayName: 'User A', handle: 'user_a' };
export const CREDENTIALS = {
  email: 'a@example.com',
  token: 'token',
  profile: PROFILE,
  hasPassword: true,
  hasSocialIdentity: false,
};

let reportedErrors;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(`${TODAY}T15:00:00Z`) });
  reportedErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...values) => reportedErrors.push(values.join(' ')));
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  });
});

afterEach(() => expect(reportedErrors).toEqual([]));

/** Starts the real services, as on a phone whose secure store holds `credentials`. */
export async function startServices(credentials) {
  await writeSecureValue('session', credentials && JSON.stringify(credentials));
  const services = createRealServices();
  await services.accounts.restoreSession();
  const reportError = (error) => reportedErrors.push(error.stack);
  return { ...services, monitoring: { reportError, setRoute: jest.fn() } };
}

/** Launches the app by a link, as each system does. A path becomes an `allone://` link. */
export async function renderApp(services, link) {
  const url = link.replace(/^\//, 'allone://');
  getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
  await render(
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>,
  );
  await settleScreen();
  return { getPathname: () => removeGroups(services.monitoring.setRoute.mock.lastCall[0]) };
}

/** The screens wait for a first download. This answers it with an empty account, and goes offline again. */
async function completeFirstSync(store) {
  const spaces = [{ id: PROFILE.id, cursor: 0, records: [] }];
  const body = { epoch: 'epoch', rejections: [], spaces, hasMore: false };
  const sendRequest = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 200, headers: new Headers(), json: async () => body });
  store.reconnect();
  await jest.advanceTimersByTimeAsync(1000);
  sendRequest.mockRestore();
  expect(store.status.getSnapshot().isInitialized).toBe(true);
}

/** A signed-in phone with a new account. `openUrl` launches the app. */
export async function createPhone({ hasSampleData = false } = {}) {
  const services = await startServices(CREDENTIALS);
  const { store } = services.accounts.session.getSnapshot();
  await completeFirstSync(store);
  const context = { userId: PROFILE.id, generateId, getTime: services.clock.getTime };
  const { timeZone } = services.clock.localTime.getSnapshot();
  const sampleOptions = { context, today: TODAY, timeZone, dayCount: 10, density: 'typical' };
  await storeSample(store, [
    ...createInitialRecords(context, { currency: 'GBP', weightUnit: 'kg', distanceUnit: 'km' }),
    ...(hasSampleData ? buildSampleLife({ ...sampleOptions, random: createRandom(1) }) : []),
  ]);
  return {
    store,
    context,
    readAll: (entity) => readRows(store, selectAll(entity)),
    openUrl: (url) => renderApp(services, url),
    signOut: services.accounts.signOut,
  };
}

export function buildRecordUrl(path, { spaceId, id }) {
  return `${path}?${new URLSearchParams({ spaceId, id })}`;
}
