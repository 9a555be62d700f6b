import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const ROUTES_DIRECTORY = join(__dirname, '../../../apps/app/src/routes');
const ROUTE_FILES = readdirSync(ROUTES_DIRECTORY, { recursive: true }).filter((file) =>
  file.endsWith('.tsx'),
);

/** What Metro's `require.context` returns for the routes. */
export const routeContext = Object.assign((key) => jest.requireActual(join(ROUTES_DIRECTORY, key)), {
  keys: () => ROUTE_FILES.map((file) => `./${file}`),
});

/** Returns "/money" for "/(app)/(tabs)/money". */
export function removeGroups(route) {
  return route.replace(/\/\(\w+\)/g, '') || '/';
}

export function listPaths(group) {
  return ROUTE_FILES.filter((file) => file.startsWith(group) && !file.endsWith('_layout.tsx')).map((file) =>
    removeGroups(`/${file.replace(/(\/index)?\.tsx$/, '')}`),
  );
}
