import { DownloadError } from '@/services/device/downloadError';
import type { DocumentSharing } from '@/services/device/types';
import type { HtmlDocument } from '@/utils/documents/document';

async function saveFile(fileName: string, mimeType: string, content: BlobPart): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

function saveDocument({ fileName, html }: HtmlDocument): Promise<void> {
  return saveFile(`${fileName}.html`, 'text/html', html);
}

/** Downloads what a phone would print or share. */
export const browserSharing: DocumentSharing = {
  printDocument: saveDocument,
  sharePdf: saveDocument,
  shareFile: ({ fileName, mimeType, content }) => saveFile(fileName, mimeType, content),
  async shareDownload({ url, headers, signal, fileName, mimeType }) {
    const response = await fetch(url, { headers, signal }).catch(() => undefined);
    if (!response?.ok) throw new DownloadError(response?.status);
    await saveFile(fileName, mimeType, await response.blob());
  },
  shareText: (message) => saveFile('message.txt', 'text/plain', message),
  // A page cannot delete its downloads.
  deleteCachedFiles: () => Promise.resolve(),
};
