import type { RunningServer } from '../server.ts';

/** Under the 30 s after which Kubernetes kills a process. */
const STOP_TIMEOUT_MS = 25_000;

/** Stops `server` on SIGINT or SIGTERM. The exit code is 1 if that fails or times out. */
export function stopOnSignal(server: RunningServer): void {
  const { logger } = server.services;
  let isStopping = false;

  async function handleSignal(signal: string): Promise<void> {
    // Ctrl-C arrives twice: from the terminal, and forwarded by npm.
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'Server stopping');
    setTimeout(() => {
      logger.error(`Server did not stop within ${STOP_TIMEOUT_MS} ms`);
      process.exit(1);
    }, STOP_TIMEOUT_MS).unref();
    process.exitCode = 1;
    await server.stop();
    process.exitCode = 0;
    logger.info('Server stopped');
  }

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, handleSignal);
}
