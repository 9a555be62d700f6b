import type { LimitUsage } from '@all-one/domain/money';
import type { ReactNode } from 'react';
import { useFormatter } from '../formatter-context';
import { Icon } from '../icon';
import { HStack, VStack } from '../layout';
import { ProgressBar } from '../progress-bar';
import { Text } from '../text';
import { usePalette } from '../theme/theme';

const LEVEL_STYLES = {
  normal: { fill: 'accent', tone: 'mutedText', icon: null },
  warning: { fill: 'warningFill', tone: 'warning', icon: 'alert-outline' },
  exceeded: { fill: 'error', tone: 'error', icon: 'alert-circle' },
} as const;

interface LimitBarProps {
  readonly label: string;
  readonly usage: LimitUsage;
  readonly currency: string;
  /** The figure above the bar also counts categories that have no limit. */
  readonly isPartial?: boolean;
}

/** Spend against a limit: amber from 80%, red above 100%, and each also said in words. */
export function LimitBar({ label, usage, currency, isPartial }: LimitBarProps): ReactNode {
  const palette = usePalette();
  const { formatAmount } = useFormatter();
  const { fill, tone, icon } = LEVEL_STYLES[usage.level];
  const difference = formatAmount({ minorUnits: Math.abs(usage.remaining), currency });
  const limit = formatAmount({ minorUnits: usage.limit, currency });
  return (
    <VStack gap="xs">
      <ProgressBar label={label} fraction={usage.barFraction} color={palette[fill]} />
      <HStack spread gap="xs">
        <Text variant="bodySmall" tone={usage.remaining < 0 ? 'error' : 'mutedText'}>
          {isPartial && 'With a limit: '}
          {usage.remaining < 0 ? `${difference} over ${limit}` : `${difference} left of ${limit}`}
        </Text>
        <HStack gap="xs">
          {icon && <Icon name={icon} size={14} color={palette[tone]} />}
          {usage.percent !== null && <Text variant="labelMedium" tone={tone}>{`${usage.percent}%`}</Text>}
        </HStack>
      </HStack>
    </VStack>
  );
}
