import type { ImportChange, ImportPlan, ItemSummary, ProbableMatch } from '@all-one/formats';

export type PreviewEntry = { readonly summary: ItemSummary } | ProbableMatch;

export interface PreviewGroup {
  /** Follows the count: "2 already there". */
  readonly label: string;
  readonly hint?: string;
  readonly entries: readonly PreviewEntry[];
}

/** The groups that have entries. */
export function listPreviewGroups({ changes, existing, matches, problems }: ImportPlan): PreviewGroup[] {
  const listChanges = (kind: ImportChange['kind']): ImportChange[] =>
    changes.filter((change) => change.kind === kind);
  return [
    { label: 'new', entries: listChanges('add') },
    { label: 'to update', entries: listChanges('update') },
    { label: 'to remove', entries: listChanges('remove') },
    { label: 'already there', entries: existing.map((summary) => ({ summary })) },
    {
      label: 'probably already there',
      hint: 'You already have the same amount within three days, so these are left out. Tick any that you want added.',
      entries: matches,
    },
    {
      label: "can't be read",
      entries: problems.map(({ location, message }) => ({ summary: { title: location, detail: message } })),
    },
  ].filter(({ entries }) => entries.length > 0);
}
