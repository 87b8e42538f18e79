import { parsePairingCode } from './pairing-code';

describe('parsePairingCode', () => {
  it.each(['7KQ4M2XD', '7kq4-m2xd', ' 7KQ4 M2XD\n'])(
    'normalizes %j',
    (text) => {
      expect(parsePairingCode(text)).toBe('7KQ4M2XD');
    },
  );

  it.each(['0', 'O', '1', 'I', 'L'])(
    'returns null for a code that contains %s',
    (character) => {
      expect(parsePairingCode(`7KQ4M2X${character}`)).toBeNull();
    },
  );

  it.each(['', '7KQ4M2X', '7KQ4M2XDD', 'https://example.org/7KQ4M2XD'])(
    'returns null for %j, which has another length',
    (text) => {
      expect(parsePairingCode(text)).toBeNull();
    },
  );
});
