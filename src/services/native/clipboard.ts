import { setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '../services';

export const clipboard: ClipboardService = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
