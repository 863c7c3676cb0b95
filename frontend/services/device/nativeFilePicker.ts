import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from './types';

declare global {
  interface FormData {
    /** React Native streams such a part from the file at uri. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    // Android providers give a CSV file many MIME types, and a filter would grey such files out.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;

    const { uri, name } = asset;
    return {
      name,
      sizeBytes: asset.size ?? new File(uri).size,
      // The server detects the format from the content.
      appendTo: (body, fieldName) =>
        body.append(fieldName, { uri, name, type: 'application/octet-stream' }),
    };
  },
};
