import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { BackupFile } from '@/domain/backup/readBackup';

/** Opens the system file picker. Resolves to null when the user cancels. */
export async function pickFile(): Promise<BackupFile | null> {
  // Cloud drives and mail apps often type JSON as application/octet-stream, so accept every type.
  const { assets } = await getDocumentAsync({ type: '*/*' });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  return { sizeBytes: file.size, readText: () => file.text() };
}
