import { readFileSync } from 'node:fs';

const IMAGE_DIRECTORY = new URL('../../../assets/wallet/', import.meta.url);

export function readWalletImage(fileName: string): Buffer {
  return readFileSync(new URL(fileName, IMAGE_DIRECTORY));
}
