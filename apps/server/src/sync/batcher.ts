import type { FastifyBaseLogger } from 'fastify';

const MAX_BATCH_SIZE = 100;
/** With two, this process prepares one batch while PostgreSQL runs the other. */
const MAX_CONCURRENT_BATCHES = 2;
/** A batch that has run for this long no longer counts against that limit, so it delays no other. */
const SLOW_BATCH_MS = 50;

interface Call<Input, Output> extends PromiseWithResolvers<Output> {
  readonly input: Input;
}

/**
 * Lets concurrent calls share their statements, since a statement costs far more than a row. A call
 * waits only while other batches run, so an idle server adds no delay.
 */
export class Batcher<Input extends { readonly userId: string }, Output> {
  private readonly runBatch: (inputs: readonly Input[]) => Promise<Output[]>;
  private readonly logger: FastifyBaseLogger;
  private readonly waitingCalls: Call<Input, Output>[] = [];
  private readonly runningBatches = new Set<object>();
  private readonly batchedUserIds = new Set<string>();

  /** `runBatch` returns an output for each input, in order. It must be safe to repeat after a failure. */
  constructor(runBatch: (inputs: readonly Input[]) => Promise<Output[]>, logger: FastifyBaseLogger) {
    this.runBatch = runBatch;
    this.logger = logger;
  }

  /** A user has at most one call in a batch, which bounds what they can make the others wait for. */
  runBatched(input: Input): Promise<Output> {
    if (this.batchedUserIds.has(input.userId)) return this.runAlone(input);
    this.batchedUserIds.add(input.userId);
    const call = { input, ...Promise.withResolvers<Output>() };
    // Waits for the other messages that this turn of the event loop has received.
    if (this.waitingCalls.push(call) === 1) setImmediate(() => this.startBatches());
    return call.promise.finally(() => this.batchedUserIds.delete(input.userId));
  }

  async runAlone(input: Input): Promise<Output> {
    return (await this.runBatch([input]))[0]!;
  }

  private startBatches(): void {
    while (this.waitingCalls.length > 0 && this.runningBatches.size < MAX_CONCURRENT_BATCHES) {
      const calls = this.waitingCalls.splice(0, MAX_BATCH_SIZE);
      this.runningBatches.add(calls);
      const releaseSlot = (): void => {
        clearTimeout(slowTimer);
        if (this.runningBatches.delete(calls)) this.startBatches();
      };
      const slowTimer = setTimeout(releaseSlot, SLOW_BATCH_MS);
      void this.settleCalls(calls).then(releaseSlot);
    }
  }

  /** If the batch fails, each call runs again alone, so that an error reaches only the call that caused it. */
  private async settleCalls(calls: readonly Call<Input, Output>[]): Promise<void> {
    try {
      const outputs = await this.runBatch(calls.map(({ input }) => input));
      calls.forEach((call, index) => call.resolve(outputs[index]!));
    } catch (error) {
      if (calls.length === 1) return calls[0]!.reject(error);
      this.logger.warn({ err: error }, 'Batch failed; its calls run alone');
      await Promise.all(calls.map((call) => this.settleCalls([call])));
    }
  }
}
