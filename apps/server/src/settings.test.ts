import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/allone',
  PUBLIC_URL: 'https://example.com',
  AUTH_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'no-reply@example.com',
};

test.each([undefined, 'too short'])('AUTH_SECRET of %s stops the server, by name', (secret) => {
  expect(() => readSettings({ ...ENVIRONMENT, AUTH_SECRET: secret })).toThrow(/^AUTH_SECRET/);
});

test('social sign-in and Sentry are off by default', () => {
  const { social, serverSentryDsn, appSentryDsn } = readSettings(ENVIRONMENT);
  expect([social, serverSentryDsn, appSentryDsn]).toEqual([{}, null, null]);
});

test('malformed SOCIAL_PROVIDERS is reported without its text', () => {
  expect(() => readSettings({ ...ENVIRONMENT, SOCIAL_PROVIDERS: '{"google": secret}' })).toThrow(
    /^SOCIAL_PROVIDERS must be valid JSON\.$/,
  );
});

test("a provider's missing secret is reported by name", () => {
  expect(() => readSettings({ ...ENVIRONMENT, SOCIAL_PROVIDERS: '{"google": {"clientId": "id"}}' })).toThrow(
    'SOCIAL_PROVIDERS.google.clientSecret is not set.',
  );
});

test('an OpenID provider cannot take the id under which passwords are stored', () => {
  const openId = [{ id: 'credential', name: 'Work', issuer: 'https://example.com', clientId: 'id' }];
  expect(() => readSettings({ ...ENVIRONMENT, SOCIAL_PROVIDERS: JSON.stringify({ openId }) })).toThrow(
    'SOCIAL_PROVIDERS.openId.0.id',
  );
});
