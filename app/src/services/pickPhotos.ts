import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { PickedFile } from './fileTypes';

export type PhotoSource = 'camera' | 'library';

const LONGEST_SIDE = 1600;

async function shrink({ uri: original, file }: ImagePickerAsset): Promise<PickedFile> {
  const editor = ImageManipulator.manipulate(original);
  const { width, height } = await editor.renderAsync();
  if (Math.max(width, height) > LONGEST_SIDE) {
    editor.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await editor.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75 });
  // Only the web's picker gives a file, and only the web's uploads need a blob.
  const blob = file && (await (await fetch(uri)).blob());
  return { uri, name: 'photo.jpg', mimeType: 'image/jpeg', blob };
}

/** JPEGs of at most 1600 px. The system's library picker needs no permission; the camera does. */
export async function pickPhotos(
  source: PhotoSource,
  limit: number,
  onPicked?: () => void,
): Promise<PickedFile[] | 'denied'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } = await (source === 'camera'
    ? launchCameraAsync()
    : launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }));
  onPicked?.();
  const photos: PickedFile[] = [];
  // One at a time, since a decoded photo takes tens of megabytes.
  for (const asset of assets?.slice(0, limit) ?? []) photos.push(await shrink(asset));
  return photos;
}
