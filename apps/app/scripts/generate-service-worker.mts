import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) throw new Error('Usage: generate-service-worker.mts OUTPUT_DIRECTORY');

// Precaches the whole export, so that screens not yet visited also open offline.
const { warnings } = await generateSW({
  swDest: join(outputDirectory, 'service-worker.js'),
  globDirectory: outputDirectory,
  globPatterns: ['**/*.{html,js,css,ttf,png,svg,webmanifest}'],
  // The default ignores `node_modules`, which is part of the icon font's exported path.
  // Sentry's SDK is fetched only where the server names a DSN.
  globIgnores: ['**/sentry-client-*.js'],
  // A file with a content hash can come from the HTTP cache, so the first visit downloads it only once.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api\/|\.well-known\/|health$)/],
  runtimeCaching: [
    {
      urlPattern: /\/api\/posters\//,
      handler: 'StaleWhileRevalidate',
      options: { cacheName: 'posters', expiration: { maxEntries: 3000 } },
    },
  ],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
