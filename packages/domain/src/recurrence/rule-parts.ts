/** The NAME=VALUE parts of a rule, by name. */
export type RuleParts = Readonly<Record<string, string | undefined>>;

export function splitRule(rule: string): RuleParts {
  return Object.fromEntries(rule.split(';').map((part) => part.split('=')));
}

/** Omits the parts whose value is undefined or empty. */
export function joinRule(parts: RuleParts): string {
  return Object.entries(parts)
    .filter(([, value]) => value)
    .map((part) => part.join('='))
    .join(';');
}

export function formatUntil(date: string): string {
  return date.replaceAll('-', '');
}

/** The inclusive date of the rule's UNTIL part. Null when it has none, even if COUNT ends it. */
export function getRuleEndDate(rule: string): string | null {
  const match = /UNTIL=(\d{4})(\d{2})(\d{2})/.exec(rule);
  return match && match.slice(1).join('-');
}
