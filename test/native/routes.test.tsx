import { templateEntity } from '@all-one/domain/fitness';
import { screen } from '@testing-library/react-native';
import { createFitnessDriver } from '../support/fitness-records.ts';
import { buildScreenUrl } from '../support/screen-urls.ts';
import { buildRecordUrl, createPhone, CREDENTIALS, renderApp, startServices } from './support/launch-app';
import { listPaths } from './support/route-files';

const NOT_FOUND_TITLE = 'Not here';
const ACTIVE_WORKOUT_PATHS = ['/fitness/add-exercise', '/fitness/finish', '/fitness/session'];

async function buildUrl(phone, path) {
  if (!ACTIVE_WORKOUT_PATHS.includes(path)) return buildScreenUrl(phone, path);
  const [template] = await phone.readAll(templateEntity);
  return buildRecordUrl(path, await createFitnessDriver(phone).startTemplate(template));
}

/** VoiceOver treats an accessible element as a leaf, so it cannot reach a control inside one. */
function listUnreachableControls() {
  return screen.container
    .queryAll(({ props }) => props.accessible)
    .flatMap((element) => element.queryAll(({ type, props }) => type === 'TextInput' || props.onClick))
    .map(({ props }) => props.accessibilityLabel ?? props.role);
}

function expectScreenAt(app, path) {
  expect(app.getPathname()).toBe(path);
  expect(screen.getAllByRole(/heading|button/)).not.toEqual([]);
  expect(screen.queryByText(NOT_FOUND_TITLE)).toBeNull();
  expect(listUnreachableControls()).toEqual([]);
}

test.each(listPaths('(app)'))('%s renders with sample data', async (path) => {
  const phone = await createPhone({ hasSampleData: true });
  expectScreenAt(await phone.openUrl(await buildUrl(phone, path)), path);
});

test.each(listPaths('(auth)'))('%s renders without an account', async (path) => {
  const services = await startServices(path === '/welcome' ? { ...CREDENTIALS, profile: null } : null);
  expectScreenAt(await renderApp(services, path), path);
});

test('an unknown link shows the not-found screen', async () => {
  await (await createPhone()).openUrl('/no-such-screen');
  expect(screen.getByRole('heading', { name: NOT_FOUND_TITLE })).toBeOnTheScreen();
});
