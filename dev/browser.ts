import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

const FULL_BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses an installed Chromium, so that Playwright downloads no browser. */
function buildLaunchOptions(executableNames: readonly string[]): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM || executableNames.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its executable.');
  return { executablePath, args: ['--disable-background-networking', '--disable-quic', '--disable-gpu'] };
}

/** The browser that users have. */
export function getFullBrowserOptions(): LaunchOptions {
  return buildLaunchOptions(FULL_BROWSER_NAMES);
}

/** Prefers the headless shell. It draws no window controls, which take half of a short test's CPU time. */
export function getTestBrowserOptions(): LaunchOptions {
  return buildLaunchOptions(['chromium-headless-shell', ...FULL_BROWSER_NAMES]);
}
