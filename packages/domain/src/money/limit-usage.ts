export type UsageLevel = 'normal' | 'warning' | 'exceeded';

export interface LimitUsage {
  readonly limit: number;
  /** Negative when the limit is exceeded. */
  readonly remaining: number;
  readonly level: UsageLevel;
  /** Rounded so that it never contradicts `level`. Null for a limit of zero. */
  readonly percent: number | null;
  /** From 0 to 1. */
  readonly barFraction: number;
}

function getUsageLevel(spend: number, limit: number): UsageLevel {
  if (spend > limit) return 'exceeded';
  // 80%, compared in integers.
  return limit > 0 && spend * 5 >= limit * 4 ? 'warning' : 'normal';
}

/** `spend` and `limit` are minor units of one currency. Refunds can make `spend` negative. */
export function computeLimitUsage(spend: number, limit: number): LimitUsage {
  const level = getUsageLevel(spend, limit);
  const remaining = limit - spend;
  if (limit === 0)
    return { limit, remaining, level, percent: null, barFraction: level === 'exceeded' ? 1 : 0 };

  const exactPercent = (Math.max(0, spend) * 100) / limit;
  const percent = level === 'exceeded' ? Math.ceil(exactPercent) : Math.floor(exactPercent);
  return { limit, remaining, level, percent, barFraction: Math.min(1, exactPercent / 100) };
}
