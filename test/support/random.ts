import { createHash } from 'node:crypto';

/** Choices that are the same on every run with the same seed. */
export class SeededRandom {
  #seed;
  #drawCount = 0;

  constructor(seed) {
    this.#seed = seed;
  }

  /** From 0 up to but not including `bound`. */
  getInteger(bound) {
    const digest = createHash('sha256').update(`${this.#seed}/${this.#drawCount++}`).digest();
    return digest.readUIntBE(0, 6) % bound;
  }

  getBoolean(percentTrue = 50) {
    return this.getInteger(100) < percentTrue;
  }

  /** Undefined if `items` is empty. */
  pickItem(items) {
    return items[this.getInteger(items.length || 1)];
  }

  pickByWeight(items) {
    return this.pickItem(items.flatMap((item) => Array(item.weight).fill(item)));
  }
}
