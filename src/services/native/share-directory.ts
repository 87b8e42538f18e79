import { Directory, Paths } from 'expo-file-system';

/** The cache directory of files exchanged with other apps, which sign-out deletes. */
export function createShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  return directory;
}
