import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import type { Config } from '../config.js';

export const LANDING_PAGE_PATH = '/auth/open';

const ASSETS_DIRECTORY = fileURLToPath(new URL('../../assets', import.meta.url));

/** Serves what browsers and operating systems fetch to open the app from a sign-in link. */
export function createAppLinkRouter(config: Config): Router {
  // The landing page refers to its assets by relative URL, which a trailing slash would change.
  const router = Router({ strict: true });

  router.get(LANDING_PAGE_PATH, (_request, response) => {
    response.sendFile('landingPage.html', { root: ASSETS_DIRECTORY });
  });
  router.use('/assets', express.static(`${ASSETS_DIRECTORY}/public`));

  const { IOS_APP_ID, ANDROID_PACKAGE_NAME, ANDROID_CERTIFICATE_FINGERPRINTS } = config;
  if (IOS_APP_ID) {
    router.get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json(createAppleAssociation(IOS_APP_ID, config.PUBLIC_URL));
    });
  }
  if (ANDROID_PACKAGE_NAME && ANDROID_CERTIFICATE_FINGERPRINTS) {
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json(createAssetLinks(ANDROID_PACKAGE_NAME, ANDROID_CERTIFICATE_FINGERPRINTS));
    });
  }
  return router;
}

function createAppleAssociation(appId: string, publicUrl: string): object {
  const { pathname } = new URL(publicUrl + LANDING_PAGE_PATH);
  return { applinks: { details: [{ appIDs: [appId], components: [{ '/': pathname }] }] } };
}

/** `fingerprintList` is comma-separated. Android requires upper-case hexadecimal digits. */
function createAssetLinks(packageName: string, fingerprintList: string): object[] {
  const fingerprints = fingerprintList.split(',').map((text) => text.trim().toUpperCase());
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: packageName,
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ];
}
