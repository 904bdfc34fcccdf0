import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './fileTypes';

/** Opens the system's file picker. Gives nothing if the user backs out. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  if (!assets?.[0]) return undefined;
  const { uri, name, mimeType = 'application/octet-stream', file } = assets[0];
  return { uri, name, mimeType, blob: file };
}
