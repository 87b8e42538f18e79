import type { Clock } from '../src/clock.js';

/** Follows the system time until setNow or advanceBy fixes it. */
export class FakeClock implements Clock {
  private fixedTime?: Date;

  getNow() {
    return this.fixedTime ?? new Date();
  }

  setNow(time: Date | string) {
    this.fixedTime = new Date(time);
  }

  advanceBy(durationMs: number) {
    this.fixedTime = new Date(this.getNow().getTime() + durationMs);
  }

  reset() {
    this.fixedTime = undefined;
  }
}
