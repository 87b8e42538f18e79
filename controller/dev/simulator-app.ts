import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import express, {
  type Express,
  type NextFunction,
  type Request,
  type Response,
} from 'express';
import QRCode from 'qrcode';
import { z } from 'zod';

import type { SimulatedGate } from './simulated-gate.js';
import type { Simulator } from './simulator.js';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('public', import.meta.url));
const FONT_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve(
    '@expo-google-fonts/inter/package.json',
  ),
);

const scanSchema = z.object({ text: z.string().trim().min(1).max(4096) });
const pairingCodeSchema = z.string().length(8);
const switchesSchema = z.object({
  isConnected: z.boolean().optional(),
  isAcknowledging: z.boolean().optional(),
});

export function createSimulatorApp(simulator: Simulator): Express {
  function getGate(gateId: string): SimulatedGate {
    const gate = simulator.gates.find(({ id }) => id === gateId);
    if (!gate) throw new Error(`No gate has id ${gateId}`);
    return gate;
  }

  const app = express();
  app.use(express.json());
  app.use(express.static(PUBLIC_DIRECTORY));
  app.use('/fonts', express.static(FONT_DIRECTORY));

  app.get('/state', (_request, response) => {
    function sendState(): void {
      const gates = simulator.gates.map((gate) => gate.getView());
      const state = { serverUrl: simulator.serverUrl, gates };
      response.write(`data: ${JSON.stringify(state)}\n\n`);
    }
    response.type('text/event-stream');
    simulator.on('change', sendState);
    response.on('close', () => simulator.off('change', sendState));
    sendState();
  });

  app.get('/pairing-codes/:pairingCode', async (request, response) => {
    const pairingCode = pairingCodeSchema.parse(request.params.pairingCode);
    response
      .type('svg')
      .send(await QRCode.toString(pairingCode, { type: 'svg' }));
  });

  app.post('/gates', (_request, response) => {
    simulator.addGate();
    response.sendStatus(204);
  });

  app.patch('/gates/:gateId', (request, response) => {
    const { controller } = getGate(request.params.gateId);
    const { isConnected, isAcknowledging } = switchesSchema.parse(request.body);
    if (isConnected !== undefined) controller.setConnected(isConnected);
    if (isAcknowledging !== undefined) {
      controller.setAcknowledging(isAcknowledging);
    }
    response.sendStatus(204);
  });

  app.post('/gates/:gateId/scans', async (request, response) => {
    const { text } = scanSchema.parse(request.body);
    response.json(await getGate(request.params.gateId).scanText(text));
  });

  app.post('/gates/:gateId/manual-opens', (request, response) => {
    getGate(request.params.gateId).openManually();
    response.sendStatus(204);
  });

  app.use(sendError);
  return app;
}

function sendError(
  error: Error,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);
  const detail =
    error instanceof z.ZodError ? z.prettifyError(error) : error.message;
  response.status(400).json({ detail });
}
