import { pino } from 'pino';

import { loadConfig } from './config.js';
import { startController } from './controller.js';
import { createConsoleDisplay } from './drivers/console-display.js';
import { createFileStateStore } from './drivers/file-state-store.js';
import { GpioManualInput } from './drivers/gpio-manual-input.js';
import { createGpioRelay } from './drivers/gpio-relay.js';
import { SerialCodeReader } from './drivers/serial-code-reader.js';
import { readFirmwareVersion } from './firmware-version.js';
import { systemNetwork } from './network.js';
import { DEFAULT_TIMING } from './timing.js';

function runController(): void {
  const config = loadConfig(process.env);
  const logger = pino(process.stderr);

  const controller = startController({
    serverUrl: config.SERVER_URL,
    firmwareVersion: readFirmwareVersion(),
    relay: createGpioRelay(config.RELAY_VALUE_PATH),
    codeReader: config.READER_DEVICE_PATH
      ? new SerialCodeReader({
          devicePath: config.READER_DEVICE_PATH,
          baudRate: config.READER_BAUD_RATE,
          logger,
        })
      : undefined,
    manualInput: config.MANUAL_INPUT_VALUE_PATH
      ? new GpioManualInput({
          valuePath: config.MANUAL_INPUT_VALUE_PATH,
          activeValue: config.MANUAL_INPUT_ACTIVE_VALUE,
          logger,
        })
      : undefined,
    stateStore: createFileStateStore(config.STATE_DIRECTORY),
    display: createConsoleDisplay(process.stdout),
    network: systemNetwork,
    timing: DEFAULT_TIMING,
    logger,
  });

  // The exit event also fires after an uncaught exception.
  process.on('exit', () => controller.stop());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit(0));
  }
}

try {
  runController();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
