/** A query's result, which may have to wait for records to load. */
export abstract class LazyResult<Item> {
  readonly listeners = new Set<() => void>();
  private loadError: unknown;

  /** Undefined while loading. Throws if loading failed. */
  getItems(): readonly Item[] | undefined {
    if (this.loadError) throw this.loadError;
    return this.getComputedItems();
  }

  notifyListeners(): void {
    for (const listener of [...this.listeners]) listener();
  }

  /** Recomputes every item. Returns whether the result changed; after a load, it notifies by itself. */
  evaluateQuery(): boolean {
    const outcome = this.computeItems();
    if (typeof outcome !== 'boolean') {
      void this.evaluateAfterLoad(outcome);
      return false;
    }
    const hadFailed = Boolean(this.loadError);
    this.loadError = undefined;
    return outcome || hadFailed;
  }

  protected abstract getComputedItems(): readonly Item[] | undefined;

  /** Returns whether the items changed, or a promise if records must be loaded first. */
  protected abstract computeItems(): boolean | Promise<unknown>;

  private async evaluateAfterLoad(load: Promise<unknown>): Promise<void> {
    try {
      await load;
    } catch (error) {
      this.loadError = error;
      return this.notifyListeners();
    }
    if (this.evaluateQuery()) this.notifyListeners();
  }
}
