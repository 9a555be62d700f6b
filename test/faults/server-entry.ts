// The program that `ServerProcess` runs.
import { reportProcessFailures } from '@all-one/server/monitoring/report-failures';
import { startLocalServer } from '../../dev/local-server.ts';
import { insertUser } from '../support/insert-user.ts';

const server = await startLocalServer({ environment: JSON.parse(process.env.SERVER_ENVIRONMENT) });
reportProcessFailures(server.services);

function measureMemory() {
  globalThis.gc();
  const { heapUsed, external } = process.memoryUsage();
  return heapUsed + external;
}

process.on('message', async (command) =>
  process.send(command === 'insert-user' ? await insertUser(server) : measureMemory()),
);
process.once('SIGTERM', () => server.stop());
process.once('disconnect', () => process.exit());
// Lets the process end by itself once the server has released everything.
process.channel.unref();
process.send({ url: server.url, port: server.port });
