import { createMemoryStateStore } from '../../../controller/dev/memory-state-store.js';
import { SimulatedController } from '../../../controller/dev/simulated-controller.js';
import { credentialsSchema } from '../../../controller/src/protocol.js';
import { test as base } from '../../harness/index.js';
import { emulateSafeArea } from './capture.js';

/** Test logins of the seeded community, Cedar Ridge. */
export const SEEDED_MANAGER = { email: 'priya@example.org' };
export const SEEDED_RESIDENT = { email: 'dana@example.org' };

interface ScreenshotFixtures {
  /** The controllers of Main gate and North gate, both online. */
  seededControllers: [SimulatedController, SimulatedController];
}

/** The end-to-end fixtures, on a server with the development seed. */
export const test = base.extend<ScreenshotFixtures>({
  serverEnvironment: { SEED: 'true' },

  page: async ({ page }, provide) => {
    await emulateSafeArea(page);
    await provide(page);
  },

  seededControllers: [
    async ({ server }, provide) => {
      const response = await fetch(`${server.url}/dev/controllers`);
      const controllers = credentialsSchema
        .array()
        .parse(await response.json())
        .map(
          (credentials) =>
            new SimulatedController(
              server.url,
              createMemoryStateStore(credentials),
            ),
        );
      await Promise.all(
        controllers.map((controller) => controller.waitUntilConnected()),
      );
      await provide(controllers as ScreenshotFixtures['seededControllers']);
      controllers.forEach((controller) => controller.stop());
    },
    { auto: true },
  ],
});
