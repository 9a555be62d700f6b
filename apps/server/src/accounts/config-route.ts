import type { ServerConfig } from '@all-one/domain/account';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings.ts';
import { listSocialProviders } from './social-settings.ts';

export function registerConfigRoute(app: FastifyInstance, { social, appSentryDsn }: Settings): void {
  const config: ServerConfig = { socialProviders: listSocialProviders(social), sentryDsn: appSentryDsn };
  app.get('/api/config', async () => config);
}
