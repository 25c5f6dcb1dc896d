import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { BackupFile } from '@/domain/backup/readBackup';

import { prepareCachedFile } from './fileCache';

/** Opens the system file picker. Resolves to null when the user cancels. */
export async function pickFile(): Promise<BackupFile | null> {
  const { assets } = await getDocumentAsync({
    // Cloud drives and mail apps often type JSON as application/octet-stream.
    type: '*/*',
    // Android would copy a file of any size on the main thread.
    copyToCacheDirectory: false,
  });
  const asset = assets?.[0];
  if (!asset) return null;

  // iOS returns a temporary copy, which must go where the app deletes it. Android returns the
  // user's original, which must stay.
  const file = new File(asset.uri);
  if (Platform.OS === 'ios') await file.move(prepareCachedFile('picked-file'), { overwrite: true });

  return { sizeBytes: file.size, readText: () => file.text() };
}
