import type { ComponentType } from 'react';

import type { Database } from '@/db/database';
import type { BackupFile } from '@/domain/backup/readBackup';

import type { ConfirmationOptions } from './dialogs';
import type { FileSharing } from './fileSharing';
import type { DateTimePickerProps } from './NativeDateTimePicker';

/** What the app needs from its environment. An entry point passes these to `<App>`. */
export interface AppServices {
  /** The origin of the backend. */
  apiBaseUrl: string;
  openDatabase: () => Promise<Database>;
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  fileSharing: FileSharing;
  pickFile: () => Promise<BackupFile | null>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
