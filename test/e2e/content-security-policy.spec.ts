import { expect, test } from './support/fixtures.ts';

function recordViolations() {
  window.violations = [];
  document.addEventListener('securitypolicyviolation', ({ effectiveDirective }) => {
    window.violations.push(effectiveDirective);
  });
}

function injectContent(otherOrigin) {
  document.body.append(Object.assign(document.createElement('script'), { text: 'window.hasRun = true' }));
  document.body.append(Object.assign(document.createElement('img'), { src: otherOrigin }));
  fetch(otherOrigin).catch(() => {});
}

test.use({ serviceWorkers: 'allow' });

test('the policy allows every tab, and blocks inline script and other origins', async ({ page, server }) => {
  await page.addInitScript(recordViolations);
  await page.goto('/');
  await expect(page.getByRole('tab')).toHaveCount(5);
  for (const name of await page.getByRole('tab').allTextContents())
    await page.getByRole('tab').filter({ hasText: name }).tap();

  // The page's own origin is its network link's port, so the server's address is another origin.
  await page.evaluate(injectContent, server.url);
  await expect
    .poll(() => page.evaluate(() => window.violations.sort()))
    .toEqual(['connect-src', 'img-src', 'script-src-elem']);
});
