import { accessSync, constants, writeFileSync } from 'node:fs';

import type { Relay } from '../peripherals.js';

/** `valuePath` takes 1 to close the relay and 0 to release it. */
export function createGpioRelay(valuePath: string): Relay {
  return {
    isAvailable() {
      try {
        accessSync(valuePath, constants.W_OK);
        return true;
      } catch {
        return false;
      }
    },
    setClosed(isClosed) {
      // With r+, a mistyped valuePath is an error instead of a new regular file.
      writeFileSync(valuePath, isClosed ? '1' : '0', { flag: 'r+' });
    },
  };
}
