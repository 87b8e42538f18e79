import { setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const PASS_URL = 'https://gate.example.org/p/TOKEN';

it('writes the text to the system clipboard', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);

  await clipboard.copyText(PASS_URL);

  expect(setStringAsync).toHaveBeenCalledWith(PASS_URL);
});

it('rejects when the write fails', async () => {
  jest.mocked(setStringAsync).mockRejectedValue(new Error('unavailable'));

  await expect(clipboard.copyText(PASS_URL)).rejects.toThrow('unavailable');
});
