import { buildInviteUrl } from '@all-one/domain/invites';
import { CHANNEL_NAMES } from '@all-one/domain/notifications';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { buildHour, storeEvent } from '../support/calendar-records.ts';
import { buildLift, createFitnessDriver, SQUAT } from '../support/fitness-records.ts';
import { advanceTime, fillField, pressButton, pressControl, settleScreen } from './support/interactions';
import { createPhone } from './support/launch-app';

let phone;
beforeEach(async () => {
  phone = await createPhone();
});

test('the splash screen is hidden once the session has loaded', async () => {
  await phone.openUrl('/more');
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test("a link with the app's scheme opens its screen with its parameters", async () => {
  await phone.openUrl('allone://plan/new-item?title=Post%20letter');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Post letter');
});

test('an invite link keeps the token in its fragment', async () => {
  const token = 'a'.repeat(32);
  const sendRequest = jest.spyOn(globalThis, 'fetch');
  await phone.openUrl(buildInviteUrl('https://allone.example.com', token));
  expect(sendRequest).toHaveBeenCalledWith(
    expect.stringContaining('/api/invites/preview'),
    expect.objectContaining({ body: JSON.stringify({ token }) }),
  );
});

test('tapping a notification opens its screen', async () => {
  const app = await phone.openUrl('/more');
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(() => handleResponse({ notification: { request: { content: { data: { path: '/friends' } } } } }));
  await settleScreen();
  expect(app.getPathname()).toBe('/friends');
});

test('signing out deletes the database and the stored session', async () => {
  await phone.signOut();
  expect(deleteDatabaseAsync).toHaveBeenCalledWith('all-one-user-a.db');
  expect(await SecureStore.getItemAsync('session')).toBeNull();
});

test('opening a sheet closes the keyboard', async () => {
  await phone.openUrl('/calendar');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressButton('More actions');
  expect(dismissKeyboard).toHaveBeenCalled();
});

describe('on a phone that was never asked for notification permission', () => {
  const NOTICE_TEXT = /reminders are off/;

  async function openHomeWithReminder() {
    await storeEvent(phone, { timing: buildHour('2027-01-15') });
    // An edit this old counts as synced from another device, and triggers no prompt.
    jest.setSystemTime(Date.now() + 60_000);
    await phone.openUrl('/');
    await advanceTime(2000);
  }

  test('Home says nothing while there are no reminders', async () => {
    await phone.openUrl('/');
    await advanceTime(2000);
    expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
  });

  test('Home says that reminders are off until they are allowed', async () => {
    await openHomeWithReminder();
    expect(screen.getByText(NOTICE_TEXT)).toBeOnTheScreen();
    await pressButton('Allow');
    expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
  });
});

describe('during a workout', () => {
  beforeEach(async () => {
    const driver = createFitnessDriver(phone);
    await driver.logWorkout('2027-01-11', [[SQUAT, buildLift(60, 5)]]);
    await driver.createTemplate([[SQUAT]], 'Legs');
    await phone.openUrl('/fitness');
    await pressButton('Start Legs');
  });

  test('the first rest asks for permission and schedules its alert', async () => {
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    await pressControl('checkbox', 'Log Squat set 1');
    await advanceTime(2000);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
      { trigger: { channelId: 'rest' } },
    ]);
  });

  test('a tick gives selection feedback only', async () => {
    await pressControl('checkbox', 'Log Squat set 1');
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  });

  test('a personal record gives success feedback', async () => {
    await fillField('Squat set 1 weight', '70');
    await pressControl('checkbox', 'Log Squat set 1');
    expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
  });
});

test('a screen reader deletes a row without swiping', async () => {
  await phone.openUrl('/plan');
  await fillField('Add a task', 'Post letter');
  await pressButton('Add');
  await fireEvent(screen.getByRole('button', { name: /^Post letter/ }), 'accessibilityAction');
  await settleScreen();
  expect(screen.queryByRole('checkbox', { name: 'Post letter' })).toBeNull();
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    async function pressBack() {
      await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await settleScreen();
    }

    test('every notification channel is created', async () => {
      await phone.openUrl('/more');
      const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
      expect(channelIds).toEqual(Object.keys(CHANNEL_NAMES));
    });

    test('Back closes a sheet and stays on its screen', async () => {
      const app = await phone.openUrl('/shopping');
      await pressButton('New list');
      await pressBack();
      expect(screen.queryByLabelText('Name')).toBeNull();
      expect(app.getPathname()).toBe('/shopping');
    });

    test('Back asks before it discards text typed in a sheet', async () => {
      await phone.openUrl('/shopping');
      await pressButton('New list');
      await fillField('Name', 'Party');
      await pressBack();
      await pressButton('Keep editing');
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Party');
    });

    test('Back asks before it discards text typed in a form', async () => {
      await phone.openUrl('/plan/new-item');
      await fillField('Title', 'Post letter');
      await pressBack();
      await pressButton('Keep editing');
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Post letter');
    });

    test('TalkBack cannot reach the screen under a sheet', async () => {
      await phone.openUrl('/shopping');
      await pressButton('New list');
      expect(screen.queryAllByRole('tab')).toEqual([]);
    });
  });
}
