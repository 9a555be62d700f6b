import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, MIN_TOUCH_SIZE, radius, spacing, Text, Touchable } from '../../ui';

// Both licences require a credit with a link.
const CREDITS = [
  { label: 'Films: omdb.org, CC BY 2.0 DE', url: 'https://www.omdb.org' },
  { label: 'Series: TVmaze, CC BY-SA 4.0', url: 'https://www.tvmaze.com' },
];

export function SourceCredits(): ReactNode {
  return (
    <HStack wrap style={styles.credits}>
      {CREDITS.map(({ label, url }) => (
        <Touchable key={url} isRounded role="link" onPress={() => openURL(url)} style={styles.link}>
          <Text variant="bodySmall" tone="mutedText" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  credits: { justifyContent: 'center' },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
  },
  label: { textDecorationLine: 'underline' },
});
