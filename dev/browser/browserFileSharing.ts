import type { FileSharing } from '@/services/fileSharing';

/** Downloads a file in place of sharing it, and opens the print dialog in place of a PDF. */
export const browserFileSharing: FileSharing = {
  async shareText(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content]));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async sharePdf(_fileName, html) {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.srcdoc = html;
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    };
    document.body.append(frame);
  },

  deleteCachedFiles() {
    // Neither function above leaves a file in a cache.
  },
};
