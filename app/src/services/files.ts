import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FetchedFile, FileAction, PickedFile } from './fileTypes';

const DOWNLOADS = 'downloads';

/** Ours, and those in which the pickers and the image editor leave their copies. */
const CACHE_FOLDERS = [DOWNLOADS, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** React Native's FormData takes a description of the file in place of a Blob. */
export function toFormPart({ uri, name, mimeType }: PickedFile): Blob {
  return { uri, name, type: mimeType } as unknown as Blob;
}

export async function presentFile({ name, bytes }: FetchedFile, action: FileAction): Promise<void> {
  // Android refuses a path with a bracket or a bar in it.
  const file = new File(Paths.cache, DOWNLOADS, name.replace(/[^\w.]/g, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  if (action === 'share' || !name.endsWith('.pdf')) return shareAsync(file.uri);
  // The system's print dialog is also its PDF preview. On iOS, closing it unprinted rejects.
  await printAsync({ uri: file.uri }).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function removeCachedFiles(): Promise<void> {
  for (const name of CACHE_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
