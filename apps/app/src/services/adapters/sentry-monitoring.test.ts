import { beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createSentryMonitoring } from './sentry-monitoring';

const { startSentry } = vi.hoisted(() => ({ startSentry: vi.fn() }));
vi.mock('./sentry-client', () => ({ startSentry }));

const DSN = 'http://key@localhost/1';

function setUpMonitoring() {
  const config = createStore(() => ({ sentryDsn: null }));
  const monitoring = createSentryMonitoring(
    { getSnapshot: config.getState, subscribe: config.subscribe },
    { getSnapshot: () => ({ status: 'signed-out' }) },
  );
  async function receiveDsn(sentryDsn) {
    config.setState({ sentryDsn });
    await vi.dynamicImportSettled();
  }
  return { monitoring, receiveDsn };
}

beforeEach(() => void startSentry.mockReset());

test('without a DSN the SDK is not started', async () => {
  await setUpMonitoring().receiveDsn(null);
  expect(startSentry).not.toHaveBeenCalled();
});

test('the SDK starts once, however often the config is refreshed', async () => {
  const { receiveDsn } = setUpMonitoring();
  await receiveDsn(DSN);
  await receiveDsn(DSN);
  expect(startSentry).toHaveBeenCalledOnce();
});

test('a screen that crashed before the SDK had loaded is reported', async () => {
  const [captureError, error] = [vi.fn(), new Error('Render failed')];
  startSentry.mockReturnValue(captureError);
  const { monitoring, receiveDsn } = setUpMonitoring();
  monitoring.reportError(error);
  await receiveDsn(DSN);
  expect(captureError).toHaveBeenCalledExactlyOnceWith(error);
});
