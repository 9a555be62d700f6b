import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { TestDevice } from '../support/device.ts';
import { sendRequest, signUpUser, startTestServer } from '../support/server.ts';

const BUNDLE_NAME = `index-${'0'.repeat(32)}.js`;

let server;

beforeAll(async () => {
  const webDirectory = await mkdtemp(join(tmpdir(), 'all-one-web-'));
  for (const name of ['index.html', 'service-worker.js', BUNDLE_NAME])
    await writeFile(join(webDirectory, name), name);
  execFileSync(process.execPath, ['apps/app/scripts/compress-assets.mts', webDirectory]);
  server = await startTestServer({
    webDirectory,
    environment: {
      METRICS_PORT: '0',
      APPLE_TEAM_ID: 'ABCDE12345',
      ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB',
    },
  });
  return async () => {
    await server.stop();
    await rm(webDirectory, { recursive: true });
  };
});

async function readMetrics() {
  return (await fetch(server.metricsUrl)).text();
}

test('health is 200 while the database answers', async () => {
  expect(await sendRequest(server, 'GET', '/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('health is 503 while the database does not answer', async () => {
  const query = vi.spyOn(server.services.pool, 'query').mockRejectedValue(new Error('Connection refused'));
  onTestFinished(() => query.mockRestore());
  expect(await sendRequest(server, 'GET', '/health')).toMatchObject({ status: 503 });
});

test('metrics are not on the public port', async () => {
  expect(await sendRequest(server, 'GET', '/metrics')).toMatchObject({ status: 404 });
});

test('metrics listen on loopback by default', () => {
  expect(new URL(server.metricsUrl).hostname).toBe('127.0.0.1');
});

test('metrics count a request under its route pattern', async () => {
  await sendRequest(server, 'GET', '/api/titles/tt0000001');
  await expect
    .poll(readMetrics)
    .toContain(
      'http_request_duration_seconds_count{method="GET",route="/api/titles/:externalId",status="401"} 1',
    );
});

test('metrics count open sockets', async () => {
  const device = await TestDevice.open(await signUpUser(server));
  onTestFinished(() => device.close());
  await expect.poll(readMetrics).toContain('\nsync_sockets 1\n');
});

test.each(['br', 'gzip'])('a bundle is served precompressed with %s', async (encoding) => {
  const response = await fetch(`${server.url}/${BUNDLE_NAME}`, { headers: { 'accept-encoding': encoding } });
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-encoding': encoding,
    'content-type': expect.stringContaining('javascript'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect(await response.text()).toBe(BUNDLE_NAME);
});

test.each([
  [`/${BUNDLE_NAME}`, 'public, max-age=31536000, immutable'],
  ['/service-worker.js', 'no-cache'],
  ['/', 'no-cache'],
  ['/money/trend', 'no-cache'],
])('%s has Cache-Control: %s', async (path, expected) => {
  const { status, headers } = await fetch(server.url + path, { headers: { accept: 'text/html' } });
  expect([status, headers.get('cache-control')]).toEqual([200, expected]);
});

test('iOS is told which app opens invite links', async () => {
  const { body } = await sendRequest(server, 'GET', '/.well-known/apple-app-site-association');
  expect(body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.app.allone'], components: [{ '/': '/friends/invite' }] },
  ]);
});

test('Android is told which app opens invite links', async () => {
  const { body } = await sendRequest(server, 'GET', '/.well-known/assetlinks.json');
  expect(body).toMatchObject([
    { target: { package_name: 'app.allone', sha256_cert_fingerprints: ['AA:BB'] } },
  ]);
});
