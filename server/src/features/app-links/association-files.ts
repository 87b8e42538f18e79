import { Router } from 'express';
import type { AppLinks } from './config.js';

/** Serves the files with which iOS and Android verify that the app may open pass links. */
export function createAppLinkRouter({ ios, android }: AppLinks): Router {
  const router = Router();
  if (ios) {
    router.get(
      '/.well-known/apple-app-site-association',
      (_request, response) => {
        response.json({
          applinks: {
            details: [{ appIDs: [ios.appId], components: [{ '/': '/p/*' }] }],
          },
        });
      },
    );
  }
  if (android) {
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: android.packageName,
            sha256_cert_fingerprints: android.certificateFingerprints,
          },
        },
      ]);
    });
  }
  return router;
}
