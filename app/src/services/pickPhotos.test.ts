import { launchCameraAsync } from 'expo-image-picker';
import { sizeOfPhoto } from '@/testing/camera';
import { device } from '@/testing/device';
import type { PickedFile } from './fileTypes';
import { pickPhotos } from './pickPhotos';

test('the longer side shrinks to 1600 px, a small picture keeps its size, and none stays in memory', async () => {
  device.photos = [
    { width: 4000, height: 3000 },
    { width: 1200, height: 4800 },
    { width: 800, height: 600 },
    { width: 1, height: 1 },
  ];
  const photos = (await pickPhotos('library', 3)) as PickedFile[];
  expect(photos.map(({ uri }) => sizeOfPhoto(uri))).toEqual([
    { width: 1600, height: 1200 },
    { width: 400, height: 1600 },
    { width: 800, height: 600 },
  ]);
  expect(device.heldImages.size).toBe(0);
});

test('backing out of the camera gives no photo', async () => {
  expect(await pickPhotos('camera', 1)).toEqual([]);
});

test('the storage permission that the camera needs on an old Android counts as denied too', async () => {
  jest.mocked(launchCameraAsync).mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await pickPhotos('camera', 1)).toBe('denied');
});
