import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createSmtpMailSender } from './mail/mail-sender.ts';
import { reportProcessFailures } from './monitoring/report-failures.ts';
import { stopOnSignal } from './operations/stop-on-signal.ts';
import { createPushClient } from './push/push-client.ts';
import { startServer } from './server.ts';
import { readSettings, SettingsError } from './settings.ts';
import { hasTitles } from './titles/title-table.ts';

const WEB_DIRECTORY = fileURLToPath(new URL('../../app/dist/web', import.meta.url));

try {
  const settings = readSettings(process.env);
  if (!existsSync(WEB_DIRECTORY))
    throw new SettingsError('The web app is not built. Run `npm run build` first.');
  const server = await startServer(
    settings,
    { mailSender: createSmtpMailSender(settings), pushClient: createPushClient(settings), getTime: Date.now },
    WEB_DIRECTORY,
  );
  reportProcessFailures(server.services);
  stopOnSignal(server);
  if (!(await hasTitles(server.services.database)))
    server.services.logger.warn('The title catalogue is empty. Run `npm run titles` to load it.');
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
