// Stand-ins for the native side only. All of the app's own phone code runs.
import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `allone://${path}`,
  getLinkingURL: jest.fn(),
  addEventListener: () => ({ remove() {} }),
}));

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-task-manager', () => ({}));
jest.mock('react-native-nitro-google-signin', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () => jest.requireActual('../../support/node-sqlite.ts').openConnection(':memory:'),
  deleteDatabaseAsync: jest.fn(),
}));

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    deleteItemAsync: async (key) => void values.delete(key),
    async setItemAsync(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
      values.set(key, value);
    },
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: async () => ({ granted: true }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

// The phone is offline.
process.env.EXPO_PUBLIC_SERVER_URL = 'http://127.0.0.1';
globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
globalThis.WebSocket = class extends EventTarget {
  close() {}
};

// Node has these and Hermes does not, so a library that calls one fails here as it would on a phone.
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete RegExp.escape;
delete globalThis.crypto;
delete Intl.NumberFormat.prototype.formatToParts;
for (const name of ['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'])
  delete Intl[name];
// Hermes on iOS has this one, but can mislabel the parts.
delete Intl.DateTimeFormat.prototype.formatToParts;
