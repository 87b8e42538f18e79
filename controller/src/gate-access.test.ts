import { describe, expect, it, vi } from 'vitest';

import { VALID_PAYLOAD } from '../test/fake-server.js';
import { openSerialReader } from '../test/serial-reader.js';
import { startTestController, TEST_TIMING } from '../test/test-controller.js';

const REFUSAL_MESSAGE = 'Command did not open the gate';

describe('scans', () => {
  it('closes the relay for a valid code from the serial reader', async () => {
    const { reader, terminal } = await openSerialReader();
    const { relay } = await startTestController({ codeReader: reader });

    terminal.write(`${VALID_PAYLOAD}\r\n`);

    await expect.poll(() => relay.values).toEqual(['0', '1']);
  });

  it('leaves the relay released for a denied code', async () => {
    const { codeReader, relay, scanOutcomes } = await startTestController();

    codeReader.emit('code', 'G.OTHER');

    await expect
      .poll(() => scanOutcomes)
      .toEqual([{ result: 'denied', reason: 'unknown' }]);
    expect(relay.values).toEqual(['0']);
  });

  it('retries a lost response with the same scanId and opens the gate', async () => {
    const { reader, terminal } = await openSerialReader();
    const { server, relay } = await startTestController({ codeReader: reader });
    server.nextFaults.push('response_lost');

    terminal.write(`${VALID_PAYLOAD}\r`);

    await expect.poll(() => relay.values).toEqual(['0', '1']);
    expect(server.scans).toEqual([server.scans[0], server.scans[0]]);
  });

  it('sends a different scanId for each scan', async () => {
    const { server, codeReader } = await startTestController();

    codeReader.emit('code', VALID_PAYLOAD);
    codeReader.emit('code', VALID_PAYLOAD);

    await expect
      .poll(() => new Set(server.scans.map(({ scanId }) => scanId)).size)
      .toBe(2);
  });

  it.each(['unreachable', 'proxy_401', 'proxy_200'] as const)(
    'leaves the relay released under the fault %s',
    async (fault) => {
      const { server, codeReader, relay, scanOutcomes } =
        await startTestController({
          timing: { ...TEST_TIMING, openDeadlineMs: 200 },
        });
      server.fault = fault;

      codeReader.emit('code', VALID_PAYLOAD);

      await expect
        .poll(() => scanOutcomes)
        .toEqual([{ result: 'failed', reason: null }]);
      expect(relay.values).toEqual(['0']);
    },
  );

  it('does not send a scan while the relay is unavailable', async () => {
    const { server, codeReader, relay, scanOutcomes } =
      await startTestController();
    vi.spyOn(relay, 'isAvailable').mockReturnValue(false);

    codeReader.emit('code', VALID_PAYLOAD);

    await expect.poll(() => scanOutcomes).toHaveLength(1);
    expect(server.scans).toEqual([]);
  });
});

describe('open commands', () => {
  it('acknowledges a command, then closes and releases the relay', async () => {
    const { server, relay } = await startTestController();

    server.createCommand('command', 0.01);

    await expect.poll(() => relay.values).toEqual(['0', '1', '0']);
    expect(server.acknowledgements).toEqual([
      {
        commandId: 'command',
        state: 'acked',
        acknowledgementId: expect.any(String),
      },
    ]);
  });

  it('leaves the relay released for a command that arrives after its timeout', async () => {
    const { server, relay, countLogRecords } = await startTestController();

    server.deliverCommand('timed-out-command');

    await expect.poll(() => countLogRecords(REFUSAL_MESSAGE)).toBe(1);
    expect(relay.values).toEqual(['0']);
  });

  it('closes the relay once for a command that is delivered twice', async () => {
    const { server, relay, countLogRecords } = await startTestController();
    server.createCommand('command', 0.01);
    await expect.poll(() => relay.values).toEqual(['0', '1', '0']);

    server.deliverCommand('command');

    await expect.poll(() => countLogRecords(REFUSAL_MESSAGE)).toBe(1);
    expect(relay.values).toEqual(['0', '1', '0']);
  });

  it('leaves the relay released for a command that was sent before a restart', async () => {
    const { server, stateStore, relay, stop } = await startTestController();
    server.createCommand('command');
    await expect.poll(() => relay.values).toEqual(['0', '1']);
    stop();
    const restarted = await startTestController({ server, stateStore });

    server.deliverCommand('command');

    await expect.poll(() => restarted.countLogRecords(REFUSAL_MESSAGE)).toBe(1);
    expect(restarted.relay.values).toEqual(['0']);
  });

  it("does not treat a proxy's 200 as an accepted acknowledgement", async () => {
    const { server, relay, countLogRecords } = await startTestController();
    server.fault = 'proxy_200';

    server.createCommand('command');

    await expect.poll(() => countLogRecords(REFUSAL_MESSAGE)).toBe(1);
    expect(relay.values).toEqual(['0']);
  });

  it('acknowledges with state failed while the relay is unavailable', async () => {
    const { server, relay } = await startTestController();
    vi.spyOn(relay, 'isAvailable').mockReturnValue(false);

    server.createCommand('command');

    await expect
      .poll(() => server.acknowledgements)
      .toEqual([
        {
          commandId: 'command',
          state: 'failed',
          acknowledgementId: expect.any(String),
        },
      ]);
  });

  it('reports command_failed when the relay write fails', async () => {
    const { server, relay } = await startTestController();
    vi.spyOn(relay, 'setClosed').mockImplementationOnce(() => {
      throw new Error('EIO');
    });

    server.createCommand('command');

    await expect
      .poll(() => server.events)
      .toMatchObject([{ type: 'command_failed' }]);
  });
});
