import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PickedFile } from './fileTypes';

export type PhotoSource = 'camera' | 'library';

const LONGEST_SIDE = 1600;

async function shrink({ uri: original, file }: ImagePickerAsset): Promise<PickedFile> {
  const editor = ImageManipulator.manipulate(original);
  // Measured here, where it is upright: the picker's own sizes may be missing or turned.
  const whole = await editor.renderAsync();
  if (Math.max(whole.width, whole.height) > LONGEST_SIDE) {
    editor.resize(whole.width > whole.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const shrunk = await editor.renderAsync();
  const { uri } = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: 0.75 });
  // The pixels are native memory, which the garbage collector would free too late.
  for (const held of [whole, shrunk, editor]) held.release();
  // Only the web's picker gives a file, and only the web's uploads need a blob.
  const blob = file && (await (await fetch(uri)).blob());
  return { uri, name: 'photo.jpg', mimeType: 'image/jpeg', blob };
}

async function takePhoto(): Promise<ImagePickerResult | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  // Before Android 10 the camera also asks for storage, and rejects if that is refused.
  return launchCameraAsync().catch((error: { code?: string }) => {
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  });
}

/** JPEGs of at most 1600 px. The system's library picker needs no permission; the camera does. */
export async function pickPhotos(
  source: PhotoSource,
  limit: number,
  onPicked?: () => void,
): Promise<PickedFile[] | 'denied'> {
  const picked = await (source === 'camera'
    ? takePhoto()
    : launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }));
  if (picked === 'denied') return picked;
  onPicked?.();
  const photos: PickedFile[] = [];
  // One at a time, since a decoded photo takes tens of megabytes.
  for (const asset of picked.assets?.slice(0, limit) ?? []) photos.push(await shrink(asset));
  return photos;
}
