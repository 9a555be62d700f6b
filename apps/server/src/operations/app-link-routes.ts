import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings.ts';

/** Serves the files by which iOS and Android verify that this host's invite links may open the phone app. */
export function registerAppLinkRoutes(
  app: FastifyInstance,
  { appIdentifier, appleTeamId, androidCertificateFingerprints }: Settings,
): void {
  if (appleTeamId) {
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: {
        details: [{ appIDs: [`${appleTeamId}.${appIdentifier}`], components: [{ '/': '/friends/invite' }] }],
      },
    }));
  }
  if (androidCertificateFingerprints.length > 0) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appIdentifier,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
}
