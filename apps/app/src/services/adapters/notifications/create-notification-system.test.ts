import * as ExpoNotifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { AppState, Linking } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';
import { createNotificationSystem } from './create-notification-system';

// These modules need a phone. Their stand-ins follow the packages' types, and show only this adapter's side.
vi.mock('expo-constants', () => ({ default: { easConfig: { projectId: 'project' } } }));
vi.mock('expo-task-manager', () => ({ defineTask: vi.fn() }));
vi.mock('react-native', () => ({
  AppState: {},
  Linking: { openSettings: vi.fn() },
  Platform: { OS: 'android' },
}));
vi.mock('expo-notifications', () => ({
  AndroidImportance: {},
  BackgroundNotificationTaskResult: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: vi.fn(),
  cancelScheduledNotificationAsync: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  getExactAlarmPermissionsAsync: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  getPermissionsAsync: vi.fn(),
  registerTaskAsync: vi.fn(),
  requestExactAlarmPermissionsAsync: vi.fn(),
  scheduleNotificationAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
}));

beforeEach(() => void vi.resetAllMocks());

async function createSystemWith({ granted, canAskAgain = true, isExact = false }) {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
  ExpoNotifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: isExact });
  const system = createNotificationSystem();
  await system.refreshPermission();
  return system;
}

test.each([
  [{ granted: false }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
  [{ granted: true }, 'inexact'],
  [{ granted: true, isExact: true }, 'granted'],
])('the system permissions %j read as %s', async (permissions, expected) => {
  expect((await createSystemWith(permissions)).permission.getSnapshot()).toBe(expected);
});

test.each([
  ['notifications', { granted: false, canAskAgain: false }, Linking.openSettings],
  ['exact alarms', { granted: true }, ExpoNotifications.requestExactAlarmPermissionsAsync],
])('with %s denied, it opens the settings for them', async (_, permissions, expectedCall) => {
  await (await createSystemWith(permissions)).openSettings();
  expect(expectedCall).toHaveBeenCalledOnce();
});

test('a reminder is scheduled at its instant, on a channel that exists by then', async () => {
  await createNotificationSystem().scheduleReminder('id', { channelId: 'rest', triggerAt: 5000 });
  expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith('rest', expect.anything());
  expect(ExpoNotifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { identifier: 'id', trigger: { type: 'date', date: 5000, channelId: 'rest' } },
  ]);
});

test.each([
  [{ itemType: 'friend', itemId: 'user-b' }, ['/friends']],
  [{ path: '/plan/item?id=1' }, ['/plan/item?id=1']],
  [undefined, []],
])('the tap that started the app, with data %j, opens %j once', (data, expectedPaths) => {
  const { getLastNotificationResponse, clearLastNotificationResponse } = ExpoNotifications;
  getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
  clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReturnValue(null));
  const system = createNotificationSystem();
  const paths = [];
  system.subscribeToTaps((path) => paths.push(path));
  system.subscribeToTaps((path) => paths.push(path));
  expect(paths).toEqual(expectedPaths);
});

test.each([
  [{ title: 'Dentist', data: { channelId: 'reminders' } }, true],
  [{ title: 'Rest finished', data: { channelId: 'rest' } }, false],
  [{ title: null, data: { itemType: 'calendar' } }, false],
])('in the open app, %j shows a banner: %s', async (content, shouldShowBanner) => {
  createNotificationSystem();
  const [{ handleNotification }] = ExpoNotifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification({ request: { content } })).toMatchObject({ shouldShowBanner });
});

test.each([
  ['background', 1],
  ['active', 0],
])('a push in the app state %s runs the background task %i times', async (appState, expectedCount) => {
  const task = vi.fn();
  AppState.currentState = appState;
  createNotificationSystem().setBackgroundTask(task);
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  await executeTask();
  expect(task).toHaveBeenCalledTimes(expectedCount);
});
