import type { DocumentSharing, HtmlDocument, SharedFile } from '@/services/device/types';

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

function downloadHtml({ fileName, html }: HtmlDocument): Promise<void> {
  return downloadFile({ fileName: `${fileName}.html`, mimeType: 'text/html', content: html });
}

/** Downloads what a phone would print or share. */
export const browserSharing: DocumentSharing = {
  printDocument: downloadHtml,
  sharePdf: downloadHtml,
  shareFile: downloadFile,
  shareText: (content) =>
    downloadFile({ fileName: 'message.txt', mimeType: 'text/plain', content }),
};
