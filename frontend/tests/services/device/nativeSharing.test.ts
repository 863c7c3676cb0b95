import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativeSharing } from '@/services/device/nativeSharing';

import { cachedFiles } from '../../support/fileModules';

jest.mock('expo-file-system', () => jest.requireActual('../../support/fileModules').fileSystem);
jest.mock('expo-print', () => jest.requireActual('../../support/fileModules').print);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { fileName: 'Register - 6/A', html: '<p>Fatou</p>', orientation: 'landscape' };
const PDF_URI = 'cache/shared/Register - 6-A.pdf';
const DOWNLOAD = {
  url: 'https://nipo.example.org/exports/attendance',
  headers: { Authorization: 'Bearer token' },
  fileName: 'export.csv',
  mimeType: 'text/csv',
  signature: [0xef, 0xbb, 0xbf],
  signal: new AbortController().signal,
  onProgress() {},
};

function mockDownload(content, error) {
  File.downloadFileAsync.mockImplementation(async (_url, file) => {
    file.write(content);
    if (error) throw error;
  });
}

function rejectPrinting(code) {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

beforeEach(() => cachedFiles.clear());

it('prints on A4 at a fixed text size', async () => {
  await nativeSharing.printDocument(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: DOCUMENT.html,
    width: 842,
    height: 595,
    textZoom: 100,
    base64: true,
  });
  expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URI, orientation: 'landscape' });
});

it('resolves when the user closes the iOS print dialog', async () => {
  rejectPrinting('ERR_PRINT_INCOMPLETE');

  await expect(nativeSharing.printDocument(DOCUMENT)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  rejectPrinting('ERR_PRINTING_JOB_FAILED');

  await expect(nativeSharing.printDocument(DOCUMENT)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

it('shares a PDF under the name of its document', async () => {
  await nativeSharing.sharePdf(DOCUMENT);

  expect(shareAsync).toHaveBeenCalledWith(PDF_URI, { mimeType: 'application/pdf' });
});

it('keeps only the file that was shared last', async () => {
  await nativeSharing.shareFile({ fileName: 'list.csv', mimeType: 'text/csv', content: 'a' });
  await nativeSharing.sharePdf(DOCUMENT);

  expect([...cachedFiles.keys()]).toEqual([PDF_URI]);
});

it('downloads to a file and shares it', async () => {
  const { url, headers, signal } = DOWNLOAD;
  const uri = 'cache/shared/export.csv';
  mockDownload('\ufeffSchool,Class');

  await nativeSharing.shareDownload(DOWNLOAD);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    url,
    { uri },
    expect.objectContaining({ headers, signal }),
  );
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'text/csv' });
});

it.each([
  ['a carrier’s top-up page', '<html>', undefined],
  ['an interrupted download', '\ufeffSchool,Cl', new Error('unexpected end of stream')],
])('neither shares nor keeps %s', async (_description, content, error) => {
  mockDownload(content, error);

  await expect(nativeSharing.shareDownload(DOWNLOAD)).rejects.toThrow('download failed');

  expect(shareAsync).not.toHaveBeenCalled();
  expect(cachedFiles.size).toBe(0);
});

it.each([
  ['Android', 'Unable to download a file: response has status: 403'],
  ['iOS', 'Unable to download a file: response has status 403'],
])('reads the HTTP status from the %s error', async (_platform, message) => {
  mockDownload('', new Error(message));

  await expect(nativeSharing.shareDownload(DOWNLOAD)).rejects.toMatchObject({ status: 403 });
});

describe('a stalled download', () => {
  const timeoutError = new Error('java.net.SocketTimeoutException: timeout');

  it('is shared after a retry', async () => {
    mockDownload('\ufeffSchool,Class');
    File.downloadFileAsync.mockRejectedValueOnce(timeoutError);

    await nativeSharing.shareDownload(DOWNLOAD);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it('is a timeout when the retry also stalls', async () => {
    mockDownload('', timeoutError);

    await expect(nativeSharing.shareDownload(DOWNLOAD)).rejects.toMatchObject({ isTimeout: true });
    expect(File.downloadFileAsync).toHaveBeenCalledTimes(2);
  });
});

it('deletes shared, rendered and picked files, and no other', async () => {
  for (const directory of ['shared', 'Print', 'DocumentPicker', 'fonts']) {
    cachedFiles.set(`cache/${directory}/file`, '');
  }

  await nativeSharing.deleteCachedFiles();

  expect([...cachedFiles.keys()]).toEqual(['cache/fonts/file']);
});
