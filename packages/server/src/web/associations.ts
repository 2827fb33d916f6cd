import type { FastifyInstance } from 'fastify';

import { notFound } from '../http/errors';
import type { Settings } from '../settings';

const HIDDEN = { schema: { hide: true } };

/** The files by which iOS and Android let the installed app use this site's passkeys and links. */
export function serveAssociations(app: FastifyInstance, settings: Settings): void {
  const { APPLE_APP_IDS: appIDs, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = settings;

  app.get('/.well-known/apple-app-site-association', HIDDEN, () => {
    if (appIDs.length === 0) notFound();
    return {
      applinks: { details: [{ appIDs, components: [{ '/': '/app/*' }] }] },
      webcredentials: { apps: appIDs },
    };
  });

  app.get('/.well-known/assetlinks.json', HIDDEN, () => [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE ?? notFound(),
        sha256_cert_fingerprints: ANDROID_CERT_SHA256,
      },
    },
  ]);
}
