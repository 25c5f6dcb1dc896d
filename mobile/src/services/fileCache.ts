import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'transfers';
const EXPO_PRINT_DIRECTORY_NAME = 'Print';

/** Returns a file in the cache directory that `deleteCachedFiles` clears. It may exist already. */
export function prepareCachedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function deleteCachedFiles(): void {
  for (const directoryName of [DIRECTORY_NAME, EXPO_PRINT_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}
