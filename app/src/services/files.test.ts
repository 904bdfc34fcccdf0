import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { t } from '@/i18n';
import { device } from '@/testing/device';
import { removeCachedFiles } from './files';
import { openFile } from './openFile';
import { pickFile } from './pickFile';
import { pickPhotos } from './pickPhotos';
import { currentToast } from './toast';

const bytes = new Uint8Array([37, 80, 68, 70]).buffer;

beforeEach(() => currentToast.set(null));

test('a file is shared under a name that both systems accept', async () => {
  await openFile({ name: 'licence [1445/778].pdf', bytes }, 'share');
  const file = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  expect([file.name, await file.text()]).toEqual(['licence--1445-778-.pdf', '%PDF']);
});

test('closing the print dialog is no failure, but a printing fault is shown', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce(new Error('no printer'));
  await openFile({ name: 'a.pdf', bytes }, 'preview');
  expect(currentToast.get()).toBeNull();
  await openFile({ name: 'a.pdf', bytes }, 'print');
  expect(currentToast.get()?.message).toBe(t('common.fileFailed'));
});

test('a file that the picker cannot read is reported, and gives nothing', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('not downloaded'));
  expect(await pickFile(['application/pdf'])).toBeUndefined();
  expect(currentToast.get()?.message).toBe(t('common.fileFailed'));
});

test('downloads and copies of picked photos are all removed', async () => {
  await openFile({ name: 'a.pdf', bytes }, 'share');
  device.photos = [{ width: 4000, height: 3000 }];
  await pickPhotos('library', 1);
  expect(Paths.cache.list()).toHaveLength(3);
  await removeCachedFiles();
  expect(Paths.cache.list()).toEqual([]);
});
