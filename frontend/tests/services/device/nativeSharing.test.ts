import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativeSharing } from '@/services/device/nativeSharing';

const mockFiles = new Map();

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
  }
  class MockDirectory extends Entry {
    get exists() {
      return this.listFileUris().length > 0;
    }
    listFileUris() {
      return [...mockFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    }
    create() {}
    delete() {
      this.listFileUris().forEach((uri) => mockFiles.delete(uri));
    }
  }
  class MockFile extends Entry {
    static downloadFileAsync = jest.fn();
    write(content) {
      mockFiles.set(this.uri, content);
    }
    async move(destination) {
      destination.write(mockFiles.get(this.uri));
      mockFiles.delete(this.uri);
    }
    open() {
      const bytes = new TextEncoder().encode(mockFiles.get(this.uri));
      return { readBytes: (length) => bytes.slice(0, length), close() {} };
    }
  }
  return { Directory: MockDirectory, File: MockFile, FileMode: {}, Paths: { cache: 'cache' } };
});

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

beforeEach(() => {
  mockFiles.clear();
  shareAsync.mockClear();
  printToFileAsync.mockImplementation(async () => {
    mockFiles.set('cache/Print/1.pdf', '%PDF');
    return { uri: 'cache/Print/1.pdf' };
  });
});

it('prints on A4 at a fixed text size', async () => {
  await nativeSharing.printDocument(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: DOCUMENT.html,
    width: 842,
    height: 595,
    textZoom: 100,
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

  expect([...mockFiles.keys()]).toEqual([PDF_URI]);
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
  ['an interrupted download', '\ufeffSchool,Cl', new Error('timeout')],
])('neither shares nor keeps %s', async (_description, content, error) => {
  mockDownload(content, error);

  await expect(nativeSharing.shareDownload(DOWNLOAD)).rejects.toThrow('download failed');

  expect(shareAsync).not.toHaveBeenCalled();
  expect(mockFiles.size).toBe(0);
});

it.each([
  ['Android', 'Unable to download a file: response has status: 403'],
  ['iOS', 'Unable to download a file: response has status 403'],
])('reads the HTTP status from the %s error', async (_platform, message) => {
  mockDownload('', new Error(message));

  await expect(nativeSharing.shareDownload(DOWNLOAD)).rejects.toMatchObject({ status: 403 });
});

it('deletes shared, rendered and picked files, and no other', async () => {
  for (const directory of ['shared', 'Print', 'DocumentPicker', 'fonts']) {
    mockFiles.set(`cache/${directory}/file`, '');
  }

  await nativeSharing.deleteCachedFiles();

  expect([...mockFiles.keys()]).toEqual(['cache/fonts/file']);
});
