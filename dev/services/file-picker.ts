import { getDocumentAsync } from 'expo-document-picker';

import type { FilePickerService } from '../../src/services';

export const filePicker: FilePickerService = {
  async pickFile(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes, base64: false });
    const file = result.assets?.[0]?.file;
    if (file === undefined) {
      return null;
    }
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
