import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { reportProcessFailures } from '@all-one/server/monitoring/report-failures';
import { exitUnlessDatabaseAvailable, getDatabaseUrl } from './database.ts';
import { startLocalServer } from './local-server.ts';
import { startPrintingPushes } from './print-pushes.ts';
import { loadStarterTitles } from './titles/load-starter-titles.ts';

const serverPort = process.env.PORT || '3000';
const appPort = process.env.APP_PORT || '8081';

await exitUnlessDatabaseAvailable();
const server = await startLocalServer({
  // No other variable is passed on, so that production settings cannot replace a stand-in.
  environment: {
    // A phone on the same network must reach it.
    HOST: process.env.HOST || '0.0.0.0',
    PUBLIC_URL: `http://localhost:${serverPort}`,
    EXTRA_ORIGINS: `http://localhost:${appPort},http://127.0.0.1:${appPort}`,
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    PORT: serverPort,
    DATABASE_URL: getDatabaseUrl(),
  },
  optionalServices: ['openId', 'sentry'],
  onMail: ({ to, subject }) => console.log(`\nMail to ${to}: ${subject}\n`),
});
reportProcessFailures(server.services);
await loadStarterTitles(server.services.database);
const stopPrintingPushes = startPrintingPushes(server, `http://localhost:${appPort}`, (line) =>
  console.log(`\n${line}\n`),
);

console.log(`
  All One       http://localhost:${appPort}
  API           http://localhost:${server.port}
  Mail catcher  ${server.inboxUrl}
  OpenID        ${server.openIdProvider?.url}/.well-known/openid-configuration
  Sentry events ${server.sentryReceiver?.url}
`);

const metro = spawn(
  process.execPath,
  [createRequire(import.meta.url).resolve('expo/bin/cli'), 'start', '--port', appPort],
  {
    cwd: new URL('../apps/app', import.meta.url),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_PORT: serverPort },
    stdio: 'inherit',
  },
);
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));
const [exitCode] = await once(metro, 'exit');
stopPrintingPushes();
await server.stop();
process.exitCode = exitCode ?? 0;
