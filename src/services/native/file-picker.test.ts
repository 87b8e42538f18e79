import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { filePicker } from './file-picker';
import { sharing } from './sharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-share', () => ({}));

const ROSTER_TEXT = 'email,unit\ndana@example.org,14B\n';

/** Like the system picker, copies the chosen file to the cache under another name. */
function pickRoster({ size }: { size?: number } = {}) {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.write(ROSTER_TEXT);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'Roster 2027.csv', size }],
  });
  return filePicker.pickFile(['text/csv']);
}

afterEach(() => {
  sharing.deleteSharedFiles();
});

it('offers only the given MIME types', async () => {
  await pickRoster();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: ['text/csv'] });
});

it('resolves with null when the user cancels', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile(['text/csv'])).toBeNull();
});

it('reports the original name and the size', async () => {
  expect(await pickRoster({ size: 2048 })).toMatchObject({
    name: 'Roster 2027.csv',
    sizeBytes: 2048,
  });
});

it('measures the file when the provider reports no size', async () => {
  const file = await pickRoster();

  expect(file.sizeBytes).toBe(ROSTER_TEXT.length);
});

it('reads the bytes of the file', async () => {
  const file = await pickRoster();

  expect(new TextDecoder().decode(await file.readBytes())).toBe(ROSTER_TEXT);
});

it('leaves no copy in the cache after deleteSharedFiles', async () => {
  await pickRoster();

  sharing.deleteSharedFiles();

  expect(Paths.cache.list().map((entry) => entry.name)).toEqual([]);
});
