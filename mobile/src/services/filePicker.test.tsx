import { Platform } from 'react-native';

import { setPickedFile } from '@tests/device';

import { deleteCachedFiles } from './fileCache';
import { pickFile } from './filePicker';

test("clearing the cache deletes the picker's copy on iOS, but not the original on Android", async () => {
  const file = setPickedFile('{}');

  await pickFile();
  deleteCachedFiles();

  expect(file.exists).toBe(Platform.OS === 'android');
});
