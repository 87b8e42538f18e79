import type { Relay } from './peripherals.js';

/** Merges overlapping opens into one relay closure. */
export class RelayTimer {
  private readonly releaseTimers = new Set<NodeJS.Timeout>();
  private isStopped = false;

  constructor(private readonly relay: Relay) {}

  /** Keeps the relay closed for at least `openSeconds` from now. */
  closeRelay(openSeconds: number): void {
    if (this.isStopped) {
      throw new Error('closeRelay was called after the controller stopped');
    }
    if (this.releaseTimers.size === 0) this.relay.setClosed(true);

    const releaseTimer = setTimeout(() => {
      this.releaseTimers.delete(releaseTimer);
      // A failed release is left uncaught: the process exits, and systemd
      // releases the relay and restarts the controller.
      if (this.releaseTimers.size === 0) this.relay.setClosed(false);
    }, openSeconds * 1000);
    this.releaseTimers.add(releaseTimer);
  }

  stop(): void {
    this.isStopped = true;
    this.releaseTimers.forEach(clearTimeout);
    this.relay.setClosed(false);
  }
}
