import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { presentFile, removeDownloads } from './files';

const bytes = new Uint8Array([37, 80, 68, 70]).buffer;

test('a download is shared under a safe name, and removed at sign-out', async () => {
  await presentFile({ name: 'licence 1445/778.pdf', bytes }, 'share');
  const file = new File(jest.mocked(shareAsync).mock.calls[0]![0]);
  expect(decodeURI(file.uri)).toMatch(/downloads\/licence 1445-778\.pdf$/);
  expect(await file.text()).toBe('%PDF');
  removeDownloads();
  expect(file.exists).toBe(false);
});

test('closing the print dialog is no failure, but a printing fault is', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce(new Error('no printer'));
  await presentFile({ name: 'a.pdf', bytes }, 'preview');
  await expect(presentFile({ name: 'a.pdf', bytes }, 'print')).rejects.toThrow('no printer');
});
