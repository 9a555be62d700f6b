import type { FastifyError, FastifyRequest } from 'fastify';

/** URLs, client addresses and error messages can all hold what a user typed, so logs omit them. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
  err: (error: FastifyError) => ({
    type: error.name,
    message: error.code ?? '',
    stack: (error.stack ?? '')
      .replace(error.message, '')
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
  }),
};
