import ky from 'ky';

export const POSTER_TIMEOUT_MS = 5000;
export const MAX_POSTER_BYTES = 2 * 1024 * 1024;

/** Patterns for a file's first bytes in hexadecimal. SVG is absent because it can hold scripts. */
const IMAGE_SIGNATURES: Readonly<Record<string, RegExp>> = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'image/webp': /^52494646.{8}57454250/,
};

export interface PosterImage {
  readonly contentType: string;
  readonly content: Buffer;
}

/** Rejects unless `baseUrl`'s own host answers in time with a raster image within the size limit. */
export async function downloadPoster(
  baseUrl: string,
  path: string,
  timeoutMs = POSTER_TIMEOUT_MS,
): Promise<PosterImage> {
  // After a slash, nothing in `path` can change the host.
  if (!path.startsWith('/')) throw new Error('Poster path does not start with "/"');
  const response = ky(baseUrl + path, {
    redirect: 'error',
    retry: 0,
    maxResponseSize: MAX_POSTER_BYTES,
    signal: AbortSignal.timeout(timeoutMs),
  });
  const content = Buffer.from(await response.arrayBuffer());
  const header = content.toString('hex', 0, 12);
  const [contentType] = Object.entries(IMAGE_SIGNATURES).find(([, pattern]) => pattern.test(header)) ?? [];
  if (!contentType) throw new Error('Poster content is not a JPEG, PNG or WebP image');
  return { contentType, content };
}
