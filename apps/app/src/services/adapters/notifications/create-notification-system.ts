import { CHANNEL_NAMES, getPushPath, pushDataType } from '@all-one/domain/notifications';
import type { Unsubscribe } from '@all-one/sync';
import Constants from 'expo-constants';
import * as ExpoNotifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { NotificationPermission } from '../../notifications';
import type { NotificationSystem } from './notification-system';

const BACKGROUND_TASK_NAME = 'sync-after-push';

/** Expo issues push tokens only to a build that belongs to an EAS project. */
function isPushConfigured(): boolean {
  return Boolean(Constants.easConfig?.projectId ?? Constants.expoConfig?.extra?.eas?.projectId);
}

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { DEFAULT, HIGH } = ExpoNotifications.AndroidImportance;
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    const importance = channelId === 'changes' ? DEFAULT : HIGH;
    await ExpoNotifications.setNotificationChannelAsync(channelId, { name, importance });
  }
}

async function readPermission(): Promise<NotificationPermission> {
  // Android reports the status "denied" before its first prompt too, so only `canAskAgain` tells them apart.
  const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return (await ExpoNotifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

/** While the app is open, the workout screen announces the end of a rest itself. */
async function getForegroundBehavior({
  request: { content },
}: ExpoNotifications.Notification): Promise<ExpoNotifications.NotificationBehavior> {
  const isShown = Boolean(content.title) && content.data?.channelId !== 'rest';
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

function subscribeToTaps(listener: (path: string) => void): Unsubscribe {
  function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
    // Otherwise the next subscriber would open the same item again.
    ExpoNotifications.clearLastNotificationResponse();
    const { data } = notification.request.content;
    if (typeof data?.path === 'string') listener(data.path);
    else if (pushDataType.allows(data)) listener(getPushPath(data));
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

async function clearNotifications(): Promise<void> {
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  await ExpoNotifications.dismissAllNotificationsAsync();
  ExpoNotifications.clearLastNotificationResponse();
  // After an offline sign-out the server still holds the token. If this fails, the next start repeats it.
  if (isPushConfigured()) ExpoNotifications.unregisterForNotificationsAsync().catch(() => {});
}

function setBackgroundTask(task: () => Promise<void>): void {
  if (!isPushConfigured()) return;
  TaskManager.defineTask(BACKGROUND_TASK_NAME, async () => {
    // An open app already syncs over its socket.
    if (AppState.currentState !== 'active') await task();
    return ExpoNotifications.BackgroundNotificationTaskResult.NewData;
  });
  void ExpoNotifications.registerTaskAsync(BACKGROUND_TASK_NAME);
}

export function createNotificationSystem(): NotificationSystem {
  const permission = createStore<NotificationPermission>(() => 'loading');
  // Android 13 shows no permission prompt, and issues no push token, until a channel exists.
  const channelsCreated = createChannels();
  ExpoNotifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  async function refreshPermission(): Promise<void> {
    permission.setState(await readPermission());
  }

  return {
    permission: { getSnapshot: permission.getState, subscribe: permission.subscribe },
    canReceivePush: isPushConfigured(),
    refreshPermission,
    subscribeToTaps,
    clearNotifications,
    setBackgroundTask,
    async requestPermission() {
      await channelsCreated;
      await ExpoNotifications.requestPermissionsAsync();
      await refreshPermission();
    },
    async openSettings() {
      if (permission.getState() === 'inexact') await ExpoNotifications.requestExactAlarmPermissionsAsync();
      else await Linking.openSettings();
    },
    async listScheduledIds() {
      return (await ExpoNotifications.getAllScheduledNotificationsAsync()).map(
        ({ identifier }) => identifier,
      );
    },
    async scheduleReminder(identifier, { title, body, path, channelId, triggerAt }) {
      await channelsCreated;
      await ExpoNotifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, data: { path, channelId } },
        trigger: { type: ExpoNotifications.SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId },
      });
    },
    cancelReminder: ExpoNotifications.cancelScheduledNotificationAsync,
    async fetchPushToken() {
      if (!isPushConfigured()) return null;
      await channelsCreated;
      return (await ExpoNotifications.getExpoPushTokenAsync()).data;
    },
  };
}
