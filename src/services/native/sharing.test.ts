import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { sharing } from './sharing';

/** File contents by URI. */
const mockFiles = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    create() {}
    delete() {
      [...mockFiles.keys()]
        .filter((uri) => uri.startsWith(`${this.uri}/`))
        .forEach((uri) => mockFiles.delete(uri));
    }
  },
  File: class {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    create() {
      mockFiles.set(this.uri, '');
    }
    delete() {
      mockFiles.delete(this.uri);
    }
    async copy(destination) {
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
    }
    writableStream() {
      return new globalThis.WritableStream({
        write: (chunk) =>
          void mockFiles.set(this.uri, mockFiles.get(this.uri) + chunk),
      });
    }
  },
}));

function shareCsv(
  writeContent: (controller: ReadableStreamDefaultController) => void,
) {
  const content = new ReadableStream({ start: writeContent });
  return sharing.shareFile({ name: 'log.csv', mimeType: 'text/csv', content });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
});

it.each(['/tmp/capture.png', 'file:///tmp/capture.png'])(
  'copies the capture %s into the cache directory and releases it',
  async (capture) => {
    mockFiles.set('file:///tmp/capture.png', 'pixels');
    jest.mocked(captureRef).mockResolvedValue(capture);

    const imageUri = await sharing.captureView({});

    expect([imageUri, mockFiles.get(imageUri)]).toEqual([
      'file:///cache/shared/guest-pass.png',
      'pixels',
    ]);
    expect(releaseCapture).toHaveBeenCalledWith(capture);
  },
);

it('shares the image and the message in one sheet that may be cancelled', async () => {
  await sharing.shareImageWithMessage('file:///cache/pass.png', 'Your pass');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/pass.png',
    type: 'image/png',
    message: 'Your pass',
    failOnCancel: false,
  });
});

it('writes every chunk of a stream to the file that it shares', async () => {
  await shareCsv((controller) => {
    controller.enqueue('header,');
    controller.enqueue('row');
    controller.close();
  });

  const [sharedUri] = jest.mocked(shareAsync).mock.lastCall;
  expect(mockFiles.get(sharedUri)).toBe('header,row');
});

it('neither shares nor keeps an incomplete file', async () => {
  const result = shareCsv((controller) =>
    controller.error(new Error('connection lost')),
  );

  await expect(result).rejects.toThrow('connection lost');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(mockFiles.size).toBe(0);
});

it('deletes a file that was shared earlier', async () => {
  await shareCsv((controller) => controller.close());

  sharing.deleteSharedFiles();

  expect(mockFiles.size).toBe(0);
});
