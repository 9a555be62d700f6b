import { setTimeout as sleep } from 'node:timers/promises';

const MOVE_STEP_COUNT = 10;

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function tapButton(scope, name) {
  return getButton(scope, name).tap();
}

/** Screens under the current one stay in the document, hidden. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** A pressable row, by any part of its text. */
export function getRow(scope, text) {
  return scope.getByRole('button').filter({ hasText: text });
}

export function getField(scope, label) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export function chooseOption(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).tap();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).tap();
}

async function waitForFrames(page, frameCount) {
  for (let index = 0; index < frameCount; index += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Sends real touch events through the browser's input pipeline, which mouse emulation would bypass. */
export async function dragTouch(page, from, to, { holdMs = 0, framesPerStep = 0 } = {}) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [from]);
  await sleep(holdMs);
  // A page that was stalled runs its long-press timer before the first move.
  if (holdMs > 0) await waitForFrames(page, 2);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const progress = step / MOVE_STEP_COUNT;
    await waitForFrames(page, framesPerStep);
    await dispatchTouch('touchMove', [
      { x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress },
    ]);
  }
  // A finger that stops before it lifts starts no fling, which would swallow the next tap.
  await sleep(Math.max(holdMs, 100));
  await waitForFrames(page, framesPerStep);
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

/** Waits until the element is stable and on top, then returns its centre. */
export async function getCenter(locator) {
  // Not a trial tap: that sends a real touch, whose click can arrive after Playwright stops blocking it.
  await locator.hover({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Swipes left across the row that contains `locator`. */
export async function swipeRow(locator) {
  const { y } = await getCenter(locator);
  await dragTouch(locator.page(), { x: 270, y }, { x: 30, y });
}

export async function dragHandleTo(handle, target) {
  // The sortable list measures its rows and tracks a drag in animation frames, which a busy machine delays.
  await waitForFrames(handle.page(), 20);
  const from = await getCenter(handle);
  await dragTouch(
    handle.page(),
    from,
    { x: from.x, y: (await getCenter(target)).y },
    { holdMs: 600, framesPerStep: 3 },
  );
}

/** Returns how many times a finger touched the page during `action`. */
export async function countTaps(page, action) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('touchstart', () => (state.tapCount += 1), true);
    return state;
  });
  await action();
  return (await counter.jsonValue()).tapCount;
}
