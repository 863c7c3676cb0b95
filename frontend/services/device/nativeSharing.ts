import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { DocumentSharing, HtmlDocument } from './types';

const A4_SIZES = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };

/** The receiving app reads a file after the share sheet closes, so the next share deletes it. */
function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName.replace(/[\\/:*?"<>|%#[\]]/g, '-'));
}

async function renderPdf({ fileName, html, orientation }: HtmlDocument): Promise<File> {
  const { uri } = await printToFileAsync({ html, ...A4_SIZES[orientation] });
  const file = prepareSharedFile(`${fileName}.pdf`);
  await new File(uri).move(file);
  return file;
}

export const nativeSharing: DocumentSharing = {
  async printDocument(document) {
    await printAsync({ uri: (await renderPdf(document)).uri });
  },
  async sharePdf(document) {
    await shareAsync((await renderPdf(document)).uri, { mimeType: 'application/pdf' });
  },
  async shareFile({ fileName, mimeType, content }) {
    const file = prepareSharedFile(fileName);
    file.write(typeof content === 'string' ? content : new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
