import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePickerService } from '../services';

export const filePicker: FilePickerService = {
  async pickFile(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes });
    const asset = result.assets?.[0];
    if (asset === undefined) {
      return null;
    }
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: asset.size ?? file.size,
      readBytes: () => file.bytes(),
    };
  },
};
