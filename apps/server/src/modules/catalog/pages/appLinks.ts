import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../../dependencies.ts';

const APP_ID = 'com.eightcount.app';
const LINK_PATTERNS = ['/classes/*', '/instructors/*', '/bookings/*', '/conversations/*'];

/** Serves the files with which iOS and Android verify that the app may open this origin's links. */
export function registerAppLinkFiles(app: FastifyInstance, { appLinks }: Settings): void {
  const { appleTeamId, androidCertificateFingerprints } = appLinks;
  if (appleTeamId) {
    app.get('/.well-known/apple-app-site-association', { schema: { hide: true } }, () => ({
      applinks: {
        details: [
          {
            appIDs: [`${appleTeamId}.${APP_ID}`],
            components: LINK_PATTERNS.map((pattern) => ({ '/': pattern })),
          },
        ],
      },
    }));
  }
  if (androidCertificateFingerprints.length > 0) {
    app.get('/.well-known/assetlinks.json', { schema: { hide: true } }, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
}
