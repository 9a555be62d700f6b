import { createInitialRecords } from '@all-one/domain/account';
import { schema } from '@all-one/domain/schema';
import { friendshipEntity } from '@all-one/domain/social';
import { createRecord, generateId, type DataStore } from '@all-one/sync';
import { createStore } from 'zustand/vanilla';
import { ApiError, type Accounts, type Clock, type SessionState } from '../../apps/app/src/services';
import { createMemoryStore } from '../memory-store.ts';
import { buildSampleLife } from '../sample/sample-life.ts';
import { createRandom } from '../sample/sample-options.ts';
import { storeSample } from '../sample/store-sample.ts';
import { createConstant } from './create-constant';

const PROFILE = { id: 'demo', displayName: 'Demo user', handle: 'demo' };
const SAMPLE_DAY_COUNT = 120;

async function createSampleStore(clock: Clock): Promise<DataStore> {
  const context = { userId: PROFILE.id, generateId, getTime: clock.getTime };
  const { date: today, timeZone } = clock.localTime.getSnapshot();
  const store = createMemoryStore(schema, PROFILE.id);
  await storeSample(store, [
    ...createInitialRecords(context, { currency: 'GBP', weightUnit: 'kg', distanceUnit: 'km' }),
    ...buildSampleLife({
      context,
      today,
      timeZone,
      dayCount: SAMPLE_DAY_COUNT,
      density: 'typical',
      random: createRandom(1),
    }),
  ]);
  await store.transact([
    createRecord(context, friendshipEntity, {
      status: 'accepted',
      displayName: 'Demo friend',
      handle: 'friend',
      createdAt: clock.getTime(),
    }),
  ]);
  return store;
}

/** Any sign-in opens a fresh sample account. Whatever else needs a server fails as if it were unreachable. */
export function createDemoAccounts(clock: Clock): Accounts {
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  const endSession = async (): Promise<void> => state.setState({ status: 'signed-out' }, true);

  async function startSession(): Promise<void> {
    state.setState(
      {
        status: 'signed-in',
        email: 'demo@example.com',
        profile: PROFILE,
        hasPassword: true,
        store: await createSampleStore(clock),
      },
      true,
    );
  }

  return {
    session: { getSnapshot: state.getState, subscribe: state.subscribe },
    socialProviders: createConstant([]),
    restoreSession: startSession,
    signInWithPassword: startSession,
    signOut: endSession,
    deleteAccount: endSession,
    findProfile: async () => null,
    requestCode: rejectAsUnreachable,
    signInWithCode: rejectAsUnreachable,
    signInWithProvider: rejectAsUnreachable,
    completeProviderSignIn: rejectAsUnreachable,
    resetPassword: rejectAsUnreachable,
    completeRegistration: rejectAsUnreachable,
    updateProfile: rejectAsUnreachable,
    requestConfirmationCode: rejectAsUnreachable,
    changePassword: rejectAsUnreachable,
    listDevices: rejectAsUnreachable,
    signOutDevice: rejectAsUnreachable,
    signOutOtherDevices: rejectAsUnreachable,
  };
}

export function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new ApiError('UNREACHABLE'));
}
