import { getDocumentAsync } from 'expo-document-picker';

import type { AppServices } from '@/services/appServices';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileSharing } from './browserFileSharing';

/** Stand-ins for the services that only a phone has. */
export const browserServices: Partial<AppServices> = {
  DateTimePicker: BrowserDateTimePicker,
  fileSharing: browserFileSharing,
  requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
