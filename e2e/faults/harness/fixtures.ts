import { pairController } from '../../harness/community.js';
import { test as base } from '../../harness/fixtures.js';
import type { TestServer } from '../../harness/server.js';
import { runServerScript, startBuiltServer } from './built-server.js';
import { SmtpSink } from './smtp-sink.js';
import { TcpProxy } from './tcp-proxy.js';

interface FaultFixtures {
  smtp: SmtpSink;
  /** Starts a further instance on the test's database. */
  startInstance: () => Promise<TestServer>;
  /** Carries the traffic of `controller`, at first to `server`. */
  proxy: TcpProxy;
}

/** The end-to-end fixtures, with the built server in place of the dev entry. */
export const test = base.extend<FaultFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  smtp: async ({}, provide) => {
    const smtp = new SmtpSink();
    await smtp.start();
    await provide(smtp);
    await smtp.stop();
  },

  startInstance: async ({ database, smtp }, provide, testInfo) => {
    await runServerScript('db:migrate', { DATABASE_URL: database.url });
    const instances: TestServer[] = [];
    await provide(async () => {
      const instance = await startBuiltServer(database.url, smtp);
      instances.push(instance);
      return instance;
    });
    for (const instance of instances) {
      await instance.stop('SIGKILL');
      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach('server output', { body: instance.getOutput() });
      }
    }
  },

  server: async ({ startInstance }, provide) => provide(await startInstance()),

  proxy: async ({ server }, provide) => {
    const proxy = new TcpProxy(server.url);
    await proxy.start();
    await provide(proxy);
    proxy.stop();
  },

  controller: async ({ manager, gate, proxy, startController }, provide) => {
    const controller = await startController(proxy.url);
    await pairController(manager, gate.id, controller);
    await provide(controller);
  },
});
