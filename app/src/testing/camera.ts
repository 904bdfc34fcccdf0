import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { device, type PhotoSize } from './device';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const sizes = new Map<string, PhotoSize>();

export const sizeOfPhoto = (uri: string): PhotoSize | undefined => sizes.get(uri);

function savePhoto(folder: string, size: PhotoSize): { uri: string } {
  const file = new File(Paths.cache, folder, randomUUID());
  file.create({ intermediates: true });
  file.write(ONE_PIXEL_PNG, { encoding: 'base64' });
  sizes.set(file.uri, size);
  return { uri: file.uri };
}

async function pick(): Promise<{ assets: { uri: string }[] | null }> {
  const assets = device.photos.splice(0).map((size) => savePhoto('ImagePicker', size));
  return { assets: assets.length > 0 ? assets : null };
}

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: device.allowsCamera }),
  launchCameraAsync: jest.fn(pick),
  launchImageLibraryAsync: pick,
};

function held<Thing extends object>(thing: Thing): Thing & { release: () => void } {
  device.heldImages.add(thing);
  return { ...thing, release: () => device.heldImages.delete(thing) };
}

function manipulate(uri: string): object {
  let size = sizes.get(uri) as PhotoSize;
  return held({
    resize({ width, height = 0 }: Partial<PhotoSize>) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
    },
    async renderAsync() {
      const rendered = size;
      return held({ ...rendered, saveAsync: async () => savePhoto('ImageManipulator', rendered) });
    },
  });
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
