import type { FastifyError, FastifyRequest } from 'fastify';

function listStackFrames({ stack = '', message = '' }: Partial<Error>): string[] {
  return stack.split('\n').filter((line) => line.startsWith('    at ') && !message.includes(line));
}

/** URLs, client addresses and error messages can all hold what a user typed, so logs omit them. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
  err: (error: Partial<FastifyError> | null) => ({
    type: error?.name ?? typeof error,
    message: error?.code ?? '',
    stack: listStackFrames(error ?? {}).join('\n'),
  }),
};

export const logHooks = {
  /** pino and Fastify's plugins use a logged error's message as the line's text. */
  logMethod(
    this: unknown,
    [details, text]: unknown[],
    writeLine: (details: unknown, text?: string) => void,
  ): void {
    const error = details instanceof Error ? details : (details as { err?: Error } | undefined)?.err;
    const usesErrorMessage = error && (text === undefined || text === error.message);
    writeLine.call(this, details, usesErrorMessage ? 'Error' : (text as string | undefined));
  },
};
