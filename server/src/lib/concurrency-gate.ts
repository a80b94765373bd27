import { Semaphore } from "es-toolkit";

export interface ConcurrencyLimit {
  maxRunning: number;
  maxWaiting: number;
}

/** Runs tasks in order of arrival, a limited number at a time. */
export class ConcurrencyGate {
  readonly #limit: ConcurrencyLimit;
  readonly #semaphore: Semaphore;
  readonly #waitingSignals = new Set<AbortSignal>();

  constructor(limit: ConcurrencyLimit) {
    this.#limit = limit;
    this.#semaphore = new Semaphore(limit.maxRunning);
  }

  get isIdle(): boolean {
    return this.#semaphore.available === this.#limit.maxRunning;
  }

  /** Aborted tasks are not counted, because they will not run. */
  get isFull(): boolean {
    const waitingCount = [...this.#waitingSignals].filter((signal) => !signal.aborted).length;
    return this.#semaphore.available === 0 && waitingCount >= this.#limit.maxWaiting;
  }

  /**
   * Skips `task` if `signal` aborts while it is queued. A started task holds its slot until it
   * ends.
   */
  async run(signal: AbortSignal, task: () => Promise<void>): Promise<void> {
    this.#waitingSignals.add(signal);
    await this.#semaphore.acquire();
    this.#waitingSignals.delete(signal);
    try {
      signal.throwIfAborted();
      await task();
    } finally {
      this.#semaphore.release();
    }
  }
}
