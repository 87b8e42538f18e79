import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { serverUrlSchema } from '../src/config.js';
import { createSimulatorApp } from './simulator-app.js';
import { Simulator } from './simulator.js';

const HOST = '127.0.0.1';
const STATE_DIRECTORY = fileURLToPath(new URL('../.state', import.meta.url));

const environmentSchema = z.object({
  SERVER_URL: serverUrlSchema.prefault('http://127.0.0.1:4000'),
  SIMULATOR_PORT: z.coerce.number().int().min(1).max(65_535).default(4002),
});

const { SERVER_URL, SIMULATOR_PORT } = environmentSchema.parse(process.env);
const simulator = new Simulator(SERVER_URL, STATE_DIRECTORY);

await once(
  createSimulatorApp(simulator).listen(SIMULATOR_PORT, HOST),
  'listening',
);
console.log(`Gate simulator: http://${HOST}:${SIMULATOR_PORT}`);
await simulator.startGates();
