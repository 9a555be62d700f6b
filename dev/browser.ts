import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

/** Uses the installed Chromium, so that Playwright downloads no browser. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM ||
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its executable.');
  return { executablePath, args: ['--disable-background-networking', '--disable-quic', '--disable-gpu'] };
}
