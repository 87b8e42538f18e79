import { afterEach, describe, expect, it, vi } from 'vitest';

import { openPseudoTerminal } from '../../test/pseudo-terminal.js';
import { openSerialReader } from '../../test/serial-reader.js';

afterEach(() => vi.restoreAllMocks());

describe('framing', () => {
  it.each([
    ['CR', 'G.ABC\r'],
    ['LF', 'G.ABC\n'],
    ['CR LF', 'G.ABC\r\n'],
    ['TAB', 'G.ABC\t'],
    ['a ]Q1 prefix', ']Q1G.ABC\r'],
  ])('emits one code for input with %s', async (_name, input) => {
    const { terminal, codes } = await openSerialReader();

    terminal.write(`${input}END\r`);

    await expect.poll(() => codes).toEqual(['G.ABC', 'END']);
  });

  it('emits two codes that arrive in one read', async () => {
    const { terminal, codes } = await openSerialReader();

    terminal.write('G.ABC\r\nG.DEF\r\n');

    await expect.poll(() => codes).toEqual(['G.ABC', 'G.DEF']);
  });

  it('joins a code that is split across reads', async () => {
    const { terminal, codes } = await openSerialReader();
    terminal.write('FIRST\rG.A');
    await expect.poll(() => codes).toEqual(['FIRST']);

    terminal.write('BC\r');

    await expect.poll(() => codes).toEqual(['FIRST', 'G.ABC']);
  });
});

describe('repeated reads', () => {
  async function countScansOfReadsAt(readTimesMs: number[]): Promise<number> {
    const { terminal, codes } = await openSerialReader();
    const getNow = vi.spyOn(performance, 'now');
    for (const timeMs of readTimesMs) {
      getNow.mockReturnValue(timeMs);
      // The marker shows that the driver has processed the read before it.
      terminal.write(`G.ABC\rMARKER-${timeMs}\r`);
      await expect.poll(() => codes).toContain(`MARKER-${timeMs}`);
    }
    return codes.filter((code) => code === 'G.ABC').length;
  }

  it('emits a code once while reads are less than 3 s apart', async () => {
    expect(await countScansOfReadsAt([0, 2_999, 5_998, 8_997])).toBe(1);
  });

  it('emits a code again after it has been absent for 3 s', async () => {
    expect(await countScansOfReadsAt([0, 1_000, 4_000])).toBe(2);
  });
});

describe('disconnection', () => {
  it('reopens an unplugged reader and discards its incomplete code', async () => {
    const { devicePath, terminal, reader, codes } = await openSerialReader();
    terminal.write('FIRST\rG.INCOMPLETE');
    await expect.poll(() => codes).toEqual(['FIRST']);
    await terminal.close();
    await expect.poll(() => reader.isOpen).toBe(false);

    const newTerminal = await openPseudoTerminal(devicePath);
    await expect.poll(() => reader.isOpen).toBe(true);
    newTerminal.write('G.ABC\r');

    await expect.poll(() => codes).toEqual(['FIRST', 'G.ABC']);
  });
});
