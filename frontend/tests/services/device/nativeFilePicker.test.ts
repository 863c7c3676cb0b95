import { getDocumentAsync } from 'expo-document-picker';

import { nativeFilePicker } from '@/services/device/nativeFilePicker';

jest.mock('expo-document-picker');

it('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePicker.pickFile()).toBeNull();
});

it('uploads the cached copy even when the provider gives no MIME type', async () => {
  const asset = { uri: 'file:///cache/1.csv', name: '6e A.csv', size: 120 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  const body = { append: jest.fn() };

  (await nativeFilePicker.pickFile()).appendTo(body, 'file');

  expect(body.append).toHaveBeenCalledWith('file', {
    uri: asset.uri,
    name: asset.name,
    type: 'application/octet-stream',
  });
});
