import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

const SETTLE_MS = 500;
const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function listScrollViews() {
  return screen.container.queryAll(({ type, props }) => type === 'RCTScrollView' && props.onLayout);
}

/** Lets queries finish, and gives each scroll view a size, without which a virtualised list renders no row. */
export async function settleScreen() {
  await advanceTime(SETTLE_MS);
  for (const scrollView of listScrollViews()) await fireEvent.layout(scrollView, LIST_LAYOUT);
  await advanceTime(SETTLE_MS);
}

/** A virtualised list ignores touches until all of its visible rows have reported a size. */
export async function measureRows() {
  const rows = listScrollViews().flatMap((list) => list.queryAll(({ props }) => props.onLayout));
  for (const row of rows) await fireEvent.layout(row, { ...LIST_LAYOUT, height: 56 });
  await settleScreen();
}

/** Testing Library includes an icon's private-use character in a control's name. */
function buildNamePattern(text) {
  return new RegExp(String.raw`^[\p{Co}\s]*${text}[\p{Co}\s]*$`, 'u');
}

export async function pressControl(role, textOrPattern) {
  const name = typeof textOrPattern === 'string' ? buildNamePattern(textOrPattern) : textOrPattern;
  await userEvent.press(await screen.findByRole(role, { name }));
  await settleScreen();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await settleScreen();
}
