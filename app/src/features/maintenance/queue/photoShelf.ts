import { Directory, File, Paths } from 'expo-file-system';
import type { PickedFile } from '@/services/fileTypes';

// Not in the cache folder, which the system may empty. Files are found by name, because iOS moves
// the documents folder when the app is updated.
const shelf = (): Directory => new Directory(Paths.document, 'unsent-photos');

export async function shelvePhoto(name: string, { uri }: PickedFile): Promise<void> {
  shelf().create({ idempotent: true });
  await new File(uri).copy(new File(shelf(), name));
}

export async function shelvedPhoto(name: string): Promise<PickedFile | undefined> {
  const { exists, uri } = new File(shelf(), name);
  return exists ? { uri, name, mimeType: 'image/jpeg' } : undefined;
}

export async function discardPhoto(name: string): Promise<void> {
  const file = new File(shelf(), name);
  if (file.exists) file.delete();
}

export async function discardAllPhotos(): Promise<void> {
  if (shelf().exists) shelf().delete();
}
