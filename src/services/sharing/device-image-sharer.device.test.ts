import { shareAsync } from 'expo-sharing';
import { createRef } from 'react';

import { deviceImageSharer } from './device-image-sharer';

const mockWrite = jest.fn();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, write: mockWrite })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: () => Promise.resolve('UE5H') }));

test('writes the capture as binary data', async () => {
  await deviceImageSharer.shareView(createRef());

  expect(mockWrite).toHaveBeenLastCalledWith('UE5H', { encoding: 'base64' });
});

test('shares a PNG file in the cache directory', async () => {
  await deviceImageSharer.shareView(createRef());

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/ridevane-forecast.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});
