import path from 'node:path';
import { generateSW } from 'workbox-build';

/** Adds `sw.js` to a web export, so that every screen of it opens with no connection. */
export async function writeServiceWorker(folder: string) {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico,webmanifest}'],
    // Workbox skips node_modules by default, which is where Expo exports packages' fonts.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(__|\.well-known)\//],
    // A new release waits for open tabs to close, since they may still need their own lazy chunks.
    skipWaiting: false,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
