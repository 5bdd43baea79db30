import express from 'express';
import serveCompressed from 'express-static-gzip';
import type { Settings } from '../services/settings';

const APP_ID = 'com.leasemoor.app';

// A signature must not be collected inside someone else's frame, nor a link leak through a referrer.
const SECURITY_HEADERS = {
  'content-security-policy':
    "frame-ancestors 'self'; script-src 'self'; object-src 'self' blob:; base-uri 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

/** Serves the web build, and the files that let a phone open our links in the app. */
export function createWebApp(directory: string, { APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Settings) {
  const apple = { appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '*' }] };
  const android = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: [ANDROID_CERT_SHA256],
    },
  };
  const serveHashedFiles = serveCompressed(directory, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { immutable: true, maxAge: '1y', fallthrough: false },
  });

  return express()
    .disable('x-powered-by')
    .use((_, response, next) => {
      response.set(SECURITY_HEADERS);
      next();
    })
    .get('/.well-known/apple-app-site-association', (_, response) =>
      response.json({ applinks: { details: APPLE_TEAM_ID ? [apple] : [] } }),
    )
    .get('/.well-known/assetlinks.json', (_, response) => response.json(ANDROID_CERT_SHA256 ? [android] : []))
    .get(['/_expo/*file', '/assets/*file'], serveHashedFiles)
    .use(express.static(directory))
    .get('/*route', (_, response) => response.sendFile('index.html', { root: directory }));
}
