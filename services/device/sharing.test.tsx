import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('declares the file as a ZIP archive to both platforms', async () => {
  await sharing.shareArchive('file:///cache/export.zip', 'export.zip');

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/export.zip',
    expect.objectContaining({ mimeType: 'application/zip', UTI: 'public.zip-archive' }),
  );
});

it('retains a shared file only on Android', () => {
  expect(sharing.retentionMs > 0).toBe(Platform.OS === 'android');
});
