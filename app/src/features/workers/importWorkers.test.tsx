import path from 'node:path';
import { workerCalls } from '@housing/domain';
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { openApp, standIn, tap, withStandIn } from '@/testing';

withStandIn();

async function pick(name?: string) {
  const uri = path.join(__dirname, '../../../../fixtures/rosters', name ?? '');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce(
      name
        ? { canceled: false, assets: [{ uri, name, lastModified: 0 }] }
        : { canceled: true, assets: null },
    );
  await tap(new RegExp(t('roster.chooseFile')));
}

test("a workbook from the phone's picker is previewed and imported, after a cancelled pick and a wrong file", async () => {
  await openApp('company-new');
  act(() => go.to('ImportWorkers'));
  await pick();
  await pick('expected.json');
  await screen.findByText(/^This file cannot be read as a list/);

  await pick('qiwa-numeric-phones.xlsx');
  await tap(t('common.housingFor.male'));
  await screen.findByText('Arif Kamal Butt');
  const { call } = await standIn.as('company-new');
  expect((await call(workerCalls.list, {})).total).toBe(0);

  await tap(t('roster.confirm', { count: 6 }));
  await screen.findByText(t('roster.imported', { count: 6 }));
  expect((await call(workerCalls.list, {})).total).toBe(6);
});
