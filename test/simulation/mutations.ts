import { registerHooks } from 'node:module';

/** Faults that the simulation must notice. They are patched in as a module loads; no file changes. */
const MUTATIONS = {
  'retry-counter': {
    file: 'apps/server/src/sync/commit-uploads.ts',
    replacements: [['number > outbox.lastNumber', 'number >= outbox.lastNumber']],
  },
  'tombstone-rule': {
    file: 'packages/sync/src/apply.ts',
    replacements: [
      [/if \(!isLive\(record\)\) return;\s+const \{ stamp \}/, 'const { stamp }'],
      ['stamps: { ...record.stamps,', 'deletionMark: null, deletedAt: null, stamps: { ...record.stamps,'],
    ],
  },
  'membership-check': {
    file: 'apps/server/src/sync/commit-transactions.ts',
    replacements: [
      ['userId: submission.userId }', 'userId: getSpaceOwnerId(spaceId) }'],
      [/getMemberIds\(spaceId\)\.has\([\w.]+\)/g, 'getMemberIds(spaceId).size > 0'],
    ],
  },
};

/** Call before the mutated module is imported. */
export function installMutation(name) {
  if (!MUTATIONS[name])
    throw new Error(`Mutation "${name}" is not one of ${Object.keys(MUTATIONS).join(', ')}`);
  const { file, replacements } = MUTATIONS[name];
  registerHooks({
    load(url, context, loadNext) {
      const loaded = loadNext(url, context);
      if (!url.endsWith(file)) return loaded;
      const source = replacements.reduce((text, [pattern, replacement]) => {
        const mutatedText = text.replace(pattern, replacement);
        if (mutatedText === text) throw new Error(`Mutation "${name}" found no ${pattern} in ${file}`);
        return mutatedText;
      }, String(loaded.source));
      return { ...loaded, source };
    },
  });
}
