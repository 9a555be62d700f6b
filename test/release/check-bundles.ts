// Fails if a production bundle contains a stand-in, or the web's entry is too large.
// Run it after `npm run build` and `npm run build:native`.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

const MAX_ENTRY_GZIP_BYTES = 940_000;

/** A string from each stand-in that can run in the app. Minification keeps strings. */
const MARKERS_BY_FILE = {
  'dev/app/demo-accounts.ts': 'demo@example.com',
  'dev/memory-store.ts': 'In-memory store has no previous copy',
  'dev/titles/starter-titles.json': 'Harbour Lights',
};

for (const platform of ['web', 'ios', 'android']) {
  const bundlePaths = globSync(`apps/app/dist/*/_expo/static/js/${platform}/*.js`);
  assert(bundlePaths.length > 0, `apps/app/dist has no ${platform} bundle`);
  const code = bundlePaths.map((path) => readFileSync(path, 'utf8')).join('');
  for (const [file, marker] of Object.entries(MARKERS_BY_FILE)) {
    assert(readFileSync(file, 'utf8').includes(marker), `${file} no longer contains "${marker}"`);
    assert(!code.includes(marker), `The ${platform} bundle contains ${file}`);
  }
}

const entryGzipBytes = readFileSync('apps/app/dist/web/index.html', 'utf8')
  .match(/\/_expo\/[^"]+\.js/g)!
  .reduce((total, path) => total + gzipSync(readFileSync(`apps/app/dist/web${path}`)).length, 0);
assert(
  entryGzipBytes <= MAX_ENTRY_GZIP_BYTES,
  `The web entry has ${entryGzipBytes} gzipped bytes, over ${MAX_ENTRY_GZIP_BYTES}. See "Start-up" in docs/architecture.md`,
);
