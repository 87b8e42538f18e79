import type { Writable } from 'node:stream';
import { isDeepStrictEqual } from 'node:util';

import QRCode from 'qrcode';

import type {
  ControllerStatus,
  ScanOutcome,
  StatusDisplay,
} from '../peripherals.js';

export function createConsoleDisplay(output: Writable): StatusDisplay {
  let shownStatus: ControllerStatus | undefined;

  return {
    showStatus(status) {
      if (isDeepStrictEqual(status, shownStatus)) return;
      shownStatus = status;
      void formatStatus(status).then((text) => output.write(`${text}\n`));
    },
    showScanOutcome(outcome) {
      output.write(`${formatScanOutcome(outcome)}\n`);
    },
  };
}

async function formatStatus(status: ControllerStatus): Promise<string> {
  switch (status.state) {
    case 'offline':
      return 'Offline. Trying to reach the server…';
    case 'online':
      return `Online: ${status.gateName ?? 'paired'}`;
    case 'unpaired':
      return [
        `Pairing code: ${status.pairingCode}`,
        'Enter or scan it under Pair controller in the Gatepost app.',
        await QRCode.toString(status.pairingCode, {
          type: 'terminal',
          small: true,
        }),
      ].join('\n');
  }
}

function formatScanOutcome({ result, reason }: ScanOutcome): string {
  switch (result) {
    case 'opened':
      return 'Scan accepted. Gate opened.';
    case 'denied':
      return `Scan denied: ${reason ?? 'unknown'}`;
    case 'failed':
      return 'Scan failed. The gate stayed closed.';
  }
}
