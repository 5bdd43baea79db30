import * as ImagePicker from 'expo-image-picker';
import { expect, test, vi } from 'vitest';
import { MAX_MEDIA_BYTES } from '@/domain/media/mediaStore';
import { pickPhotos } from './pickPhotos';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('./devicePhotos', () => ({ devicePhotos: { put: vi.fn() } }));
vi.mock('./shrinkPhoto', () => ({ shrinkPhoto: async () => new Uint8Array(1) }));
vi.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: vi.fn(),
  launchImageLibraryAsync: vi.fn(),
}));

function mockSelection(...fileSizes: number[]) {
  const assets = fileSizes.map((fileSize) => ({ uri: 'file:///photo.jpg', width: 4, height: 3, fileSize }));
  vi.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
}

test('a denied camera permission returns photo_denied without opening the camera', async () => {
  expect(await pickPhotos('camera', 'ana', 6)).toMatchObject({ keys: [], problem: { code: 'photo_denied' } });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('an oversized photo is rejected and the others are kept', async () => {
  mockSelection(MAX_MEDIA_BYTES + 1, MAX_MEDIA_BYTES);
  expect(await pickPhotos('library', 'ana', 6)).toMatchObject({
    keys: [expect.any(String)],
    problem: { code: 'media_too_large' },
  });
});

test('photos past the remaining count are rejected', async () => {
  mockSelection(100, 100);
  expect(await pickPhotos('library', 'ana', 1)).toMatchObject({
    keys: [expect.any(String)],
    problem: { code: 'too_many_photos' },
  });
});
