import { readFileSync } from 'node:fs';
import path from 'node:path';
import { certificateCalls, contractCalls, workerCalls } from '@housing/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { t } from '@/i18n';
import {
  fill,
  goTo,
  newCompany,
  newResident,
  openApp,
  restartApp,
  roomyUnit,
  setConnected,
  standIn,
  tap,
} from '@/testing';

async function chooseRoster(fixture: string, name: string) {
  const file = new File(Paths.cache, fixture);
  file.write(new Uint8Array(readFileSync(path.join(__dirname, '../../fixtures/rosters', fixture))));
  const assets = [{ uri: file.uri, name, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  await tap(new RegExp(t('roster.chooseFile')));
}

test("a booking starts on the server's day in Riyadh, and its draft outlives a lost connection", async () => {
  const company = await newCompany();
  await openApp(company);
  goTo('Unit', { id: (await roomyUnit(company)).id });
  await tap(t('contracts.bookBeds'));
  await fill(t('contracts.bedCount'), '٤');
  const request = t('contracts.requestCount', { beds: t('common.beds', { count: 4 }) });

  setConnected(false);
  await tap(request);
  await screen.findByText(t('common.unreachable'));
  expect(screen.getByDisplayValue('٤')).toBeOnTheScreen();

  setConnected(true);
  await tap(request);
  await screen.findByText(t('contracts.status.requested'));
  expect((await company.call(contractCalls.list, {})).items).toMatchObject([
    { bedCount: 4, startDate: '2031-05-01' },
  ]);
});

test("a workbook from the phone's picker is uploaded, previewed and imported, after a wrong file", async () => {
  const company = await newCompany();
  await openApp(company);
  goTo('ImportWorkers');
  await chooseRoster('expected.json', 'notes.json');
  await screen.findByText(/^This file cannot be read as a list/);

  await chooseRoster('qiwa-numeric-phones.xlsx', 'كشف "العمال".xlsx');
  await tap(t('common.housingFor.male'));
  await screen.findByText('Arif Kamal Butt');
  await tap(t('roster.confirm', { count: 6 }));
  await screen.findByText(t('roster.imported', { count: 6 }));
  expect((await company.call(workerCalls.list, {})).total).toBe(6);
});

test('a downloaded workbook reaches the share sheet whole', async () => {
  const { company } = await newResident();
  await openApp(company);
  goTo('Workers');
  await tap(t('workers.export'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const shared = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  const served = await company.call(workerCalls.export, {});
  expect(shared.extension).toBe('.xlsx');
  expect(shared.bytesSync().length).toBe(new Uint8Array(served as any).length);
  expect(await shared.text()).toMatch(/^PK/);
});

test('a worker prints the certificate after a restart without a network', async () => {
  const worker = await newResident();
  await (await standIn.as('staff')).call(certificateCalls.issue, { workerIds: [worker.workerId] });
  const { certificate } = await worker.call(certificateCalls.showMine, {});
  await openApp(worker);
  goTo('MyCertificate');
  await screen.findByText(t('common.print'));
  setConnected(false);
  await restartApp();
  goTo('MyCertificate');
  await tap(t('common.print'));

  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  const printed = new File(jest.mocked(printAsync).mock.lastCall![0].uri!);
  expect(printed.name).toBe(`${certificate!.number}.pdf`);
  expect(await printed.text()).toMatch(/^%PDF-[^]+%%EOF\s*$/);
});
