import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '../../src/services';
import { createElement, showDialog } from './system-ui';

async function showShareSheet(content: HTMLElement[]): Promise<void> {
  await showDialog('Share', content, ['Done']);
}

function createImage(imageUri: string): HTMLElement {
  return createElement('img', { src: imageUri, alt: 'Shared image' });
}

export const sharing: SharingService = {
  captureView: (view) =>
    captureRef(view, { format: 'png', result: 'data-uri' }),

  shareImageWithMessage: (imageUri, message) =>
    showShareSheet([
      createImage(imageUri),
      createElement('p', { textContent: message }),
    ]),

  shareImage: (imageUri) => showShareSheet([createImage(imageUri)]),

  async shareFile({ name, mimeType, content }) {
    const bytes = await new Response(content).arrayBuffer();
    const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    createElement('a', { href: url, download: name }).click();
    URL.revokeObjectURL(url);
  },

  // The browser keeps no copy of a shared file.
  deleteSharedFiles: () => undefined,
};
