import { modelName } from 'expo-device';

// A header value must be ASCII.
const model = modelName?.replace(/[^ -~]/g, '').slice(0, 60) || 'Phone';

/** Names this phone in the account's list of signed-in devices. */
export const DEVICE_HEADERS: Record<string, string> = { 'user-agent': `AllOne (${model})` };
