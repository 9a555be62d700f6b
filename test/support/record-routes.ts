import { subscribe } from 'node:diagnostics_channel';

const IMPLICIT_METHODS = ['HEAD', 'OPTIONS'];

/** Returns an array that receives `{ method, url }` for each route of every server started afterwards. */
export function recordRoutes() {
  const routes = [];
  subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onRoute', ({ method: methods, url }) => {
      for (const method of [methods].flat())
        if (!IMPLICIT_METHODS.includes(method)) routes.push({ method, url });
    }),
  );
  return routes;
}
