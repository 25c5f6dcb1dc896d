import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deleteCachedFiles, prepareCachedFile } from './fileCache';

const FILE_TYPES = {
  html: { mimeType: 'text/html', UTI: 'public.html' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
} as const;

/** Sharing resolves when the share sheet closes, whether or not the user sent the file. */
export interface FileSharing {
  shareText: (fileName: string, content: string, fileType: 'html' | 'json') => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
  /** Deletes every file that sharing, printing or picking left in the cache directory. */
  deleteCachedFiles: () => void;
}

/** Half an inch, in points. iOS ignores the document's `@page` margin, and Android this option. */
const IOS_PDF_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const deviceFileSharing: FileSharing = {
  async shareText(fileName, content, fileType) {
    const file = prepareCachedFile(fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, FILE_TYPES[fileType]);
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, margins: IOS_PDF_MARGINS });
    const file = prepareCachedFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, FILE_TYPES.pdf);
  },

  deleteCachedFiles,
};
