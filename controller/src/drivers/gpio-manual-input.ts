import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';

import type { Logger } from 'pino';

const POLL_INTERVAL_MS = 20;
const DEBOUNCE_SAMPLE_COUNT = 3;

interface GpioManualInputOptions {
  valuePath: string;
  activeValue: '0' | '1';
  logger: Logger;
}

/** Polls a GPIO value file and emits each debounced change to `activeValue`. */
export class GpioManualInput extends EventEmitter<{ activation: [] }> {
  private recentValues: string[] = [];
  private stableValue: string | undefined;
  private isReadable = true;

  constructor(private readonly options: GpioManualInputOptions) {
    super();
    this.sampleValue();
    setInterval(() => this.sampleValue(), POLL_INTERVAL_MS);
  }

  private sampleValue(): void {
    const value = this.readValue();
    if (value === undefined) return;

    this.recentValues = [...this.recentValues, value].slice(
      -DEBOUNCE_SAMPLE_COUNT,
    );
    // A contact that is already active at start is not an activation.
    this.stableValue ??= value;
    const hasChanged = this.recentValues.every(
      (recentValue) => recentValue !== this.stableValue,
    );
    if (!hasChanged) return;

    this.stableValue = value;
    if (value === this.options.activeValue) this.emit('activation');
  }

  private readValue(): string | undefined {
    try {
      const value = readFileSync(this.options.valuePath, 'utf8').trim();
      this.isReadable = true;
      return value;
    } catch (error) {
      if (this.isReadable) {
        this.options.logger.error({ err: error }, 'Manual input is unreadable');
      }
      this.isReadable = false;
      return undefined;
    }
  }
}
