import { createDatabase } from '@/db/database';
import { openSqliteConnection } from '@/db/sqliteConnection';

import type { AppServices } from './appServices';
import { requestConfirmation } from './dialogs';
import { pickFile } from './filePicker';
import { deviceFileSharing } from './fileSharing';
import { NativeDateTimePicker } from './NativeDateTimePicker';

const DATABASE_FILE_NAME = 'withmeals.db';

export function createDeviceServices(apiBaseUrl: string): AppServices {
  return {
    apiBaseUrl,
    openDatabase: async () => createDatabase(await openSqliteConnection(DATABASE_FILE_NAME)),
    requestConfirmation,
    fileSharing: deviceFileSharing,
    pickFile,
    DateTimePicker: NativeDateTimePicker,
  };
}
