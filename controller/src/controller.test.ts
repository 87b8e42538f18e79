import { expect, it } from 'vitest';

import { startTestController } from '../test/test-controller.js';

it('releases the relay with its first write', async () => {
  const { relay } = await startTestController();

  expect(relay.values).toEqual(['0']);
});

it('releases the relay with its last write when stopped during a closure', async () => {
  const { server, relay, stop } = await startTestController();
  server.createCommand('command');
  await expect.poll(() => relay.values).toEqual(['0', '1']);

  stop();

  expect(relay.values).toEqual(['0', '1', '0']);
});
