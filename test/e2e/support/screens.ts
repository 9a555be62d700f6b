import { globSync } from 'node:fs';
import { expect } from '@playwright/test';
import { buildSampleLife } from '../../../dev/sample/sample-life.ts';
import { createRandom } from '../../../dev/sample/sample-options.ts';
import { storeSample } from '../../../dev/sample/store-sample.ts';
import { TODAY } from './fixtures.ts';

const ROUTES_DIRECTORY = new URL('../../../apps/app/src/routes', import.meta.url);

/** The path of every route file in `group`, such as "(app)", so that a new screen is tested unasked. */
export function listScreenPaths(group) {
  return globSync('**/*.tsx', { cwd: ROUTES_DIRECTORY })
    .filter((file) => file.startsWith(group) && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`)
    .sort();
}

export async function seedSampleLife(device) {
  const options = { today: TODAY, timeZone: 'Europe/London', dayCount: 45, density: 'typical' };
  await storeSample(
    device.store,
    buildSampleLife({ ...options, context: device.context, random: createRandom(1) }),
  );
  await device.sync();
}

/** Navigates the running app through the browser's history, which is far quicker than a page load. */
export async function showScreen(page, url) {
  await page.evaluate(async (target) => {
    history.pushState(null, '', target);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, url);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await waitUntilStill(page);
}

/** Resolves once the document has not changed for several frames: data has loaded and animations have ended. */
export function waitUntilStill(page) {
  return page.evaluate(async () => {
    let stillFrameCount = 0;
    const observer = new MutationObserver(() => (stillFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < 120 && stillFrameCount < 5; frame += 1, stillFrameCount += 1)
      await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
}
