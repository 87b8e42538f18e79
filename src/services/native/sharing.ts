import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { SharingService } from '../services';
import { createShareDirectory } from './share-directory';

const IMAGE_FILE_NAME = 'guest-pass.png';
const IMAGE_MIME_TYPE = 'image/png';

/** captureRef returns a bare path on iOS and a file URI on Android. */
function toFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith('file://') ? pathOrUri : `file://${pathOrUri}`;
}

export const sharing: SharingService = {
  async captureView(view) {
    const capture = await captureRef(view, { format: 'png' });
    try {
      // On Android the capture can be in the external cache, which the
      // content provider of react-native-share does not cover.
      const image = new File(createShareDirectory(), IMAGE_FILE_NAME);
      await new File(toFileUri(capture)).copy(image, { overwrite: true });
      return image.uri;
    } finally {
      releaseCapture(capture);
    }
  },

  // expo-sharing cannot attach text to a file.
  async shareImageWithMessage(imageUri, message) {
    await Share.open({
      url: imageUri,
      type: IMAGE_MIME_TYPE,
      message,
      failOnCancel: false,
    });
  },

  shareImage: (imageUri) => shareAsync(imageUri, { mimeType: IMAGE_MIME_TYPE }),

  async shareFile({ name, mimeType, content }) {
    const file = new File(createShareDirectory(), name);
    file.create({ overwrite: true });
    try {
      await content.pipeTo(file.writableStream());
    } catch (error) {
      file.delete();
      throw error;
    }
    await shareAsync(file.uri, { mimeType });
  },

  deleteSharedFiles: () => createShareDirectory().delete(),
};
