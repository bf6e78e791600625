import type {Express} from 'express';
import type {Config} from '../config';

const APPLICATION_ID = 'com.cartpenny.app';

/** Serves the files with which iOS and Android verify that https invite links may open the app. */
export function mountAppAssociation(
  app: Express,
  {APPLE_TEAM_ID, ANDROID_CERTIFICATE_FINGERPRINTS}: Config,
): void {
  if (APPLE_TEAM_ID) {
    app.get('/.well-known/apple-app-site-association', (_request, response) =>
      response.json({
        applinks: {
          details: [
            {
              appIDs: [`${APPLE_TEAM_ID}.${APPLICATION_ID}`],
              components: [{'/': '/invites/*'}],
            },
          ],
        },
      }),
    );
  }
  if (ANDROID_CERTIFICATE_FINGERPRINTS.length > 0) {
    app.get('/.well-known/assetlinks.json', (_request, response) =>
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APPLICATION_ID,
            sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
          },
        },
      ]),
    );
  }
}
