import { glob, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

/** The maximum, 11, takes many times as long. */
const BROTLI_QUALITY = 9;

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) throw new Error('Usage: compress-assets.mts OUTPUT_DIRECTORY');

for await (const file of glob('**/*.{html,js,css,svg,ttf}', { cwd: outputDirectory })) {
  const path = join(outputDirectory, file);
  const content = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
  await writeFile(`${path}.br`, brotliCompressSync(content, { params }));
  await writeFile(`${path}.gz`, gzipSync(content, { level: constants.Z_BEST_COMPRESSION }));
}
