import { shareAsync } from 'expo-sharing';
import { createRef } from 'react';
import { captureRef } from 'react-native-view-shot';

import { deviceImageSharer } from './device-image-sharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each(['/cache/poster.png', 'file:///cache/poster.png'])(
  'shares a capture at %s as a PNG file URI',
  async (location) => {
    jest.mocked(captureRef).mockResolvedValue(location);

    await deviceImageSharer.shareView(createRef());

    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/poster.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  },
);
