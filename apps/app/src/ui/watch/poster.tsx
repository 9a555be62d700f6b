import { drawPosterDataUrl, type TitleSummary } from '@all-one/domain/titles';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useIsOffline, useServices } from '../../services';
import { usePalette } from '../theme/theme';

const ASPECT_RATIO = 2 / 3;

interface PosterProps {
  readonly title: Pick<TitleSummary, 'title' | 'year' | 'posterUrl'>;
  readonly width: number;
}

export function isServerPoster(posterUrl: string | null): posterUrl is `/${string}` {
  return posterUrl?.startsWith('/') ?? false;
}

/** A title's artwork, cached on disk. Without any, or when it fails to load, one is drawn on the device. */
export function Poster({ title, width }: PosterProps): ReactNode {
  const palette = usePalette();
  const { resolveUrl } = useServices();
  const { posterUrl } = title;
  // The connection is part of the key, so that a poster that failed offline loads after reconnecting.
  const attemptKey = `${posterUrl} ${useIsOffline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);

  function getUri(): string {
    if (posterUrl === null || failedAttemptKey === attemptKey) return drawPosterDataUrl(title);
    return isServerPoster(posterUrl) ? resolveUrl(posterUrl) : posterUrl;
  }

  return (
    <Image
      source={{ uri: getUri() }}
      accessibilityLabel="Poster"
      cachePolicy="memory-disk"
      onError={() => setFailedAttemptKey(attemptKey)}
      style={{
        width,
        height: width / ASPECT_RATIO,
        borderRadius: width / 10,
        backgroundColor: palette.panel,
      }}
    />
  );
}
