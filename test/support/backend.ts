import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { TestDevice } from './device.ts';
import { signUpUser, startTestServer } from './server.ts';

/** Runs one server for the calling Vitest file. Its properties are set before the first test. */
export function setUpServer(options) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.stop());
  return server;
}

/** Opens a synced device that closes when the test ends. */
export async function openDevice(user) {
  const device = await TestDevice.open(user);
  onTestFinished(() => device.close());
  return device;
}

export async function openNewUserDevice(server, displayName) {
  return openDevice(await signUpUser(server, displayName));
}
