import type { ImageSharer } from '@/services/sharing/image-sharer';

export function createFakeImageSharer(): ImageSharer & { shareCount: number } {
  const sharer = {
    shareCount: 0,
    shareView: () => {
      sharer.shareCount++;
      return Promise.resolve();
    },
  };
  return sharer;
}
