import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { HtmlDocument } from '@/utils/documents/document';

import { DownloadError } from './downloadError';
import type { DocumentSharing, FileDownload } from './types';

const A4_SIZES = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };
const SHARED_DIRECTORY = 'shared';
// Where expo-print and expo-document-picker write their files.
const PRINT_DIRECTORY = 'Print';
const PICKER_DIRECTORY = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** The receiving app reads a file after the share sheet closes, so the next share deletes it. */
function prepareSharedFile(fileName: string): File {
  deleteCacheDirectory(SHARED_DIRECTORY);
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY);
  directory.create();
  return new File(directory, fileName.replace(/[\\/:*?"<>|%#^`{}[\]]/g, '-'));
}

async function renderPdf({ fileName, html, orientation }: HtmlDocument): Promise<File> {
  // Android's WebView otherwise applies the phone's font scale, which would overflow the pages.
  const options = { html, ...A4_SIZES[orientation], textZoom: 100 };
  // In Android's Expo Go, the rendered file is outside the directories that the app may access.
  const { base64 } = await printToFileAsync({ ...options, base64: true });
  if (!base64) throw new Error('printToFileAsync returned no base64 content');
  deleteCacheDirectory(PRINT_DIRECTORY);
  const file = prepareSharedFile(`${fileName}.pdf`);
  file.write(base64, { encoding: 'base64' });
  return file;
}

/** iOS rejects printAsync when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

function hasSignature(file: File, signature: number[]): boolean {
  const handle = file.open(FileMode.ReadOnly);
  try {
    const bytes = handle.readBytes(signature.length);
    return signature.every((byte, index) => bytes[index] === byte);
  } finally {
    handle.close();
  }
}

async function downloadFile(download: FileDownload): Promise<File> {
  const { url, headers, signal, onProgress } = download;
  const file = prepareSharedFile(download.fileName);
  try {
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    if (!hasSignature(file, download.signature))
      throw new Error(`the download does not start with signature=${download.signature}`);
    return file;
  } catch (error) {
    // Android keeps the part that it has received.
    deleteCacheDirectory(SHARED_DIRECTORY);
    // expo-file-system reports the HTTP status and a timeout in the message only.
    const status = /has status:? (\d+)/.exec(String(error))?.[1];
    const isTimeout = /timeout|timed out/i.test(String(error));
    throw new DownloadError(status ? Number(status) : undefined, isTimeout);
  }
}

/** Android aborts after 10 s without data. A retry downloads the whole file again, so there is one. */
async function downloadWithRetry(download: FileDownload): Promise<File> {
  try {
    return await downloadFile(download);
  } catch (error) {
    if (!(error instanceof DownloadError && error.isTimeout)) throw error;
    return downloadFile(download);
  }
}

export const nativeSharing: DocumentSharing = {
  async printDocument(document) {
    const { uri } = await renderPdf(document);
    try {
      await printAsync({ uri, orientation: document.orientation });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },
  async sharePdf(document) {
    await shareAsync((await renderPdf(document)).uri, { mimeType: 'application/pdf' });
  },
  async shareFile({ fileName, mimeType, content }) {
    const file = prepareSharedFile(fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async shareDownload(download) {
    await shareAsync((await downloadWithRetry(download)).uri, { mimeType: download.mimeType });
  },
  async shareText(message) {
    await Share.share({ message });
  },
  async deleteCachedFiles() {
    [SHARED_DIRECTORY, PRINT_DIRECTORY, PICKER_DIRECTORY].forEach(deleteCacheDirectory);
  },
};
