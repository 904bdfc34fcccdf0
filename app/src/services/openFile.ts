import { t } from '@/i18n';
import { presentFile } from './files';
import type { FetchedFile, FileAction } from './fileTypes';
import { showToast } from './toast';

/** Hands a file to the device, and says so if the device cannot take it. */
export function openFile(file: FetchedFile, action: FileAction): Promise<void> {
  return presentFile(file, action).catch(() => showToast(t('common.fileFailed'), 'bad'));
}
