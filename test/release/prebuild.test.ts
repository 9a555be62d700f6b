import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';

const APP_DIRECTORY = join(import.meta.dirname, '../../apps/app');
const EXPO_CLI = createRequire(join(APP_DIRECTORY, 'package.json')).resolve('expo/bin/cli');

let projectDirectory, manifest, infoPlist, entitlements;

function runExpo(args, environment) {
  return promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}

function listCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), ([, capture]) => capture).sort();
}

beforeAll(async () => {
  // Inside the app's directory, so that the plugins resolve as they do in a real build.
  await mkdir(join(APP_DIRECTORY, '.expo'), { recursive: true });
  projectDirectory = await mkdtemp(join(APP_DIRECTORY, '.expo/prebuild-'));
  for (const name of ['app.json', 'app.config.ts', 'assets', 'package.json'])
    await cp(join(APP_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  await runExpo(['prebuild', '--no-install'], { EXPO_PUBLIC_SERVER_URL: 'https://allone.example.com' });

  const readOutput = (path) => readFile(join(projectDirectory, path), 'utf8');
  manifest = await readOutput('android/app/src/main/AndroidManifest.xml');
  infoPlist = await readOutput('ios/AllOne/Info.plist');
  entitlements = await readOutput('ios/AllOne/AllOne.entitlements');
  return () => rm(projectDirectory, { recursive: true });
});

test('the Android manifest asks for only the permissions in use', () => {
  expect(listCaptures(manifest, /<uses-permission android:name="([^"]+)"(?![^>]*"remove")/g)).toEqual([
    'android.permission.INTERNET',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ]);
});

test("Android's backup leaves the app's data out", () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

test('Android has a notification icon', () => {
  expect(manifest).toContain('@drawable/notification_icon');
});

test('neither platform allows unencrypted traffic to the internet', () => {
  expect(manifest).not.toContain('usesCleartextTraffic="true"');
  expect(infoPlist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

test('iOS declares only the local network, which a development build needs', () => {
  expect(listCaptures(infoPlist, /<key>NS(\w+)UsageDescription/g)).toEqual(['LocalNetwork']);
});

test('iOS can be woken by a silent push', () => {
  expect(infoPlist).toContain('<string>remote-notification</string>');
});

test('iOS is entitled to push, Sign in with Apple and universal links', () => {
  expect(listCaptures(entitlements, /<key>(.+)<\/key>/g)).toEqual([
    'aps-environment',
    'com.apple.developer.applesignin',
    'com.apple.developer.associated-domains',
  ]);
});

test('both platforms register the link scheme', () => {
  expect(manifest).toContain('android:scheme="allone"');
  expect(infoPlist).toContain('<string>allone</string>');
});

test("both platforms claim the server's invite links", () => {
  expect(manifest).toContain('android:host="allone.example.com" android:path="/friends/invite"');
  expect(entitlements).toContain('applinks:allone.example.com');
});

test('a release profile is refused without a server address', async () => {
  await expect(
    runExpo(['config'], { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_SERVER_URL: '' }),
  ).rejects.toThrow('EXPO_PUBLIC_SERVER_URL must be');
});
