import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePickerService } from '../services';
import { createShareDirectory } from './share-directory';

export const filePicker: FilePickerService = {
  async pickFile(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes });
    const asset = result.assets?.[0];
    if (asset === undefined) {
      return null;
    }
    const file = new File(asset.uri);
    // The picker's own cache copy would remain after sign-out.
    await file.move(createShareDirectory(), { overwrite: true });
    return {
      name: asset.name,
      sizeBytes: asset.size ?? file.size,
      readBytes: () => file.bytes(),
    };
  },
};
