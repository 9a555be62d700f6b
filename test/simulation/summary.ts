/** Totals over the seeds of one run. */
export class Summary {
  failedSeeds = [];
  #counts = {};
  #commandNames = new Set();

  addWorld({ server, users, storedCommandNames }) {
    const outcomes = [...server.model.outcomes.values()];
    const { applied = [], superseded = [] } = Object.groupBy(outcomes, (outcome) => outcome);
    const counts = {
      requests: server.requestCount,
      transactions: outcomes.length,
      applied: applied.length,
      superseded: superseded.length,
      rejected: outcomes.length - applied.length - superseded.length,
      repeats: server.repeatedTransactionCount,
      deletedAccounts: users.length - server.model.social.userIds.size,
    };
    for (const [name, count] of Object.entries(counts))
      this.#counts[name] = (this.#counts[name] ?? 0) + count;
    for (const name of storedCommandNames) this.#commandNames.add(name);
  }

  formatLine(seedCount) {
    const counts = {
      seeds: seedCount,
      failed: this.failedSeeds.length,
      ...this.#counts,
      commands: this.#commandNames.size,
    };
    return Object.entries(counts)
      .map(([name, count]) => `${name}=${count}`)
      .join(' ');
  }
}
