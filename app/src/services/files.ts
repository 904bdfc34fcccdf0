import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FetchedFile, FileAction, PickedFile } from './fileTypes';

const downloads = (): Directory => new Directory(Paths.cache, 'downloads');

/** React Native's FormData takes a description of the file in place of a Blob. */
export function toFormPart({ uri, name, mimeType }: PickedFile): Blob {
  return { uri, name, type: mimeType } as unknown as Blob;
}

export async function presentFile({ name, bytes }: FetchedFile, action: FileAction): Promise<void> {
  downloads().create({ idempotent: true });
  const file = new File(downloads(), name.replace(/[\\/:*?"<>|#%]/g, '-'));
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  if (action === 'share' || !name.endsWith('.pdf')) return shareAsync(file.uri);
  // The system's print dialog is also its PDF preview. On iOS, closing it unprinted rejects.
  await printAsync({ uri: file.uri }).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export function removeDownloads(): void {
  if (downloads().exists) downloads().delete();
}
