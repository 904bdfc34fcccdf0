import { getDocumentAsync } from 'expo-document-picker';
import { t } from '@/i18n';
import type { PickedFile } from './fileTypes';
import { showToast } from './toast';

/** Opens the system's file picker. Gives nothing if the user backs out, or after saying it failed. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | undefined> {
  const picked = await getDocumentAsync({ type: mimeTypes, base64: false }).catch(() =>
    showToast(t('common.fileFailed'), 'bad'),
  );
  if (!picked?.assets?.[0]) return undefined;
  const { uri, name, mimeType = 'application/octet-stream', file } = picked.assets[0];
  return { uri, name, mimeType, blob: file };
}
