import type { FilePicker } from '@/services/device/types';
import { getDocumentAsync } from 'expo-document-picker';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      appendTo: (body, fieldName) => body.append(fieldName, file),
    };
  },
};
