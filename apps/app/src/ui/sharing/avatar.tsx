import { COLOR_NAMES } from '@all-one/domain/common';
import type { Profile } from '@all-one/domain/social';
import type { ReactNode } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { usePalette } from '../theme/theme';

/** A person's initial, on a colour that their id determines. */
export function Avatar({ profile, size = 40 }: { profile: Profile; size?: number }): ReactNode {
  const palette = usePalette();
  const colorIndex =
    [...profile.id].reduce((total, character) => total + character.charCodeAt(0), 0) % COLOR_NAMES.length;
  const [initial = ''] = profile.displayName;
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initial.toUpperCase()}
      size={size}
      color={palette.text}
      style={{ backgroundColor: palette.named[COLOR_NAMES[colorIndex]!].container }}
    />
  );
}
