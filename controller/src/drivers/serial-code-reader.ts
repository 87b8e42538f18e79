import { EventEmitter } from 'node:events';

import type { Logger } from 'pino';
import { RegexParser, SerialPort } from 'serialport';

const TERMINATOR_PATTERN = /[\r\n\t]/;
// The AIM symbology identifier that some readers put before a QR code.
const SYMBOLOGY_PREFIX_PATTERN = /^\]Q\d/;
const REPEAT_WINDOW_MS = 3_000;
const REOPEN_DELAY_MS = 1_000;

interface SerialCodeReaderOptions {
  devicePath: string;
  baudRate: number;
  logger: Logger;
}

/** Reads codes from a serial port, and reopens the port whenever it is lost. */
export class SerialCodeReader extends EventEmitter<{
  code: [qrPayload: string];
}> {
  private readonly lastReadTimesMs = new Map<string, number>();
  private readonly reopenTimer: NodeJS.Timeout;
  private port: SerialPort;
  private hasLoggedError = false;

  constructor(private readonly options: SerialCodeReaderOptions) {
    super();
    this.port = this.openPort();
    this.reopenTimer = setInterval(() => {
      if (!this.port.isOpen && !this.port.opening) this.port = this.openPort();
    }, REOPEN_DELAY_MS);
  }

  get isOpen(): boolean {
    return this.port.isOpen;
  }

  stop(): void {
    clearInterval(this.reopenTimer);
    if (this.port.isOpen) this.port.close();
  }

  // Each port has its own parser, which discards a code truncated by a disconnect.
  private openPort(): SerialPort {
    const { devicePath, baudRate, logger } = this.options;
    const port = new SerialPort({ path: devicePath, baudRate });
    port.on('open', () => {
      this.hasLoggedError = false;
      logger.info({ devicePath }, 'Reader port opened');
    });
    port.on('error', (error) => {
      if (!this.hasLoggedError) {
        logger.error({ err: error, devicePath }, 'Reader port is unavailable');
      }
      this.hasLoggedError = true;
    });
    port
      .pipe(new RegexParser({ regex: TERMINATOR_PATTERN }), { end: false })
      .on('data', (line: string) => this.handleLine(line));
    return port;
  }

  private handleLine(line: string): void {
    const qrPayload = line.replace(SYMBOLOGY_PREFIX_PATTERN, '').trim();
    if (qrPayload === '') return;

    const nowMs = performance.now();
    for (const [code, lastReadTimeMs] of this.lastReadTimesMs) {
      if (nowMs - lastReadTimeMs >= REPEAT_WINDOW_MS) {
        this.lastReadTimesMs.delete(code);
      }
    }
    const isRepeat = this.lastReadTimesMs.has(qrPayload);
    this.lastReadTimesMs.set(qrPayload, nowMs);
    if (!isRepeat) this.emit('code', qrPayload);
  }
}
