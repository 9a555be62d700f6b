import { waitUntilStill } from './screens.ts';

// A browser has no counterpart of a phone's text size setting, so these functions emulate one.

/** Makes the `fontScale` of React Native for Web, a constant 1, settable. Call it before the page loads. */
export function installFontScale(page) {
  return page.route('**/_expo/static/js/**', async (route) => {
    const source = await (await route.fetch()).text();
    const body = source.replaceAll('fontScale:1,', 'fontScale:globalThis.emulatedFontScale??1,');
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
}

/** Enlarges the rendered text up to its `maxFontSizeMultiplier`, and leaves icons as they are. */
export async function scaleText(page, fontScale) {
  await page.evaluate((value) => {
    globalThis.emulatedFontScale = value;
    visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
  await waitUntilStill(page);
  await page.locator('[dir=auto], [dir=auto] span').evaluateAll((elements) => {
    // The prop does not reach the DOM.
    function readMaxMultiplier(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
    }
    const texts = elements.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of texts) {
      if (fontFamily.includes('Icons') || element.dataset.isScaled) continue;
      element.dataset.isScaled = 'true';
      const factor = Math.min(globalThis.emulatedFontScale, readMaxMultiplier(element));
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  });
  await waitUntilStill(page);
}

/** Texts of digits alone, such as amounts and dates, that overflow their element or the window. */
export function listClippedFigures(page) {
  return page
    .getByRole('main')
    .getByText(/^\P{L}*\d\P{L}*$/u)
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return left < 0 || right > innerWidth || element.scrollWidth > element.clientWidth + 1;
        })
        .map((element) => element.textContent),
    );
}
