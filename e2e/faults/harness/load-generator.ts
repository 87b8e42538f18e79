import { setTimeout as delay } from 'node:timers/promises';

import { expect } from '@playwright/test';

const CONCURRENCY = 16;
/** Below a controller's limit of 3,000 scans a minute. */
const MAX_REQUEST_COUNT = 2_500;
const ERROR_DELAY_MS = 100;

/** An HTTP status, or that the connection failed. */
type Outcome = number | 'no_response';

/** Sends requests concurrently until it is stopped or has sent MAX_REQUEST_COUNT. */
export class LoadGenerator {
  /** The outcome of each request, by request index. */
  private readonly outcomes = new Map<number, Outcome>();
  private nextIndex = 0;
  private isStopped = false;
  private readonly loops: Promise<void>[];

  constructor(
    private readonly sendRequest: (
      index: number,
    ) => Promise<{ response: Response }>,
  ) {
    this.loops = Array.from({ length: CONCURRENCY }, () => this.runLoop());
  }

  get requestCount(): number {
    return this.outcomes.size;
  }

  /** Resolves once `successCount` more requests have succeeded, or the load has ended. */
  async waitForSuccesses(successCount: number): Promise<void> {
    const expectedCount = this.countSuccesses() + successCount;
    while (this.countSuccesses() < expectedCount && this.isRunning) {
      await delay(10);
    }
  }

  /** Returns the distinct outcomes, sorted. */
  async stop(): Promise<Outcome[]> {
    this.isStopped = true;
    await Promise.all(this.loops);
    return [...new Set(this.outcomes.values())].sort();
  }

  /** Repeats each failed request until it succeeds, as a controller does. */
  async retryFailedRequests(sendRequest = this.sendRequest): Promise<void> {
    for (const index of this.listFailedIndexes()) {
      await expect
        .poll(async () => (await sendRequest(index)).response.status)
        .toBe(200);
    }
  }

  private get isRunning(): boolean {
    return !this.isStopped && this.nextIndex < MAX_REQUEST_COUNT;
  }

  private listFailedIndexes(): number[] {
    return [...this.outcomes]
      .filter(([, outcome]) => outcome !== 200)
      .map(([index]) => index);
  }

  private countSuccesses(): number {
    return this.requestCount - this.listFailedIndexes().length;
  }

  private async runLoop(): Promise<void> {
    while (this.isRunning) {
      const index = this.nextIndex++;
      const outcome = await this.sendRequest(index).then(
        ({ response }) => response.status,
        () => 'no_response' as const,
      );
      this.outcomes.set(index, outcome);
      if (outcome !== 200) await delay(ERROR_DELAY_MS);
    }
  }
}
