import { fileURLToPath } from 'node:url';
import { nationalityName, translate, workerCalls } from '@housing/domain';
import { type App, expect, test } from './support';

const fixture = (name: string) =>
  fileURLToPath(new URL(`../fixtures/rosters/${name}`, import.meta.url));

async function chooseFile(app: App, path: string) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(app.t('roster.chooseFile'));
  await (await chooser).setFiles(path);
}

test('a manager adds two workers in a row, and a wrong ID keeps what was typed', async ({
  app,
  t,
}) => {
  await app.open('company-new', 'Workers');
  await app.tap(t('workers.add'));
  await app.field(t('workers.field.name')).fill('Omar Saleh');
  await app.field(t('workers.field.idNumber')).fill('123');
  await app.pick(t('workers.field.nationality'), nationalityName('YE', app.language));
  await app.tap(t('common.male'));
  await app.tap(t('workers.saveAndAdd'));
  await expect(app.text(translate(app.language, 'idNumberInvalid'))).toBeVisible();

  await app.field(t('workers.field.idNumber')).fill('٢٠٠٠٠٠٠٠٠١');
  await app.tap(t('workers.saveAndAdd'));
  await expect(app.field(t('workers.field.name'))).toHaveValue('');
  await app.field(t('workers.field.name')).fill('ناصر علي');
  await app.field(t('workers.field.idNumber')).fill('2000000002');
  await app.tap(t('common.save'));
  await expect(app.control('Omar Saleh')).toBeVisible();
  await expect(app.control('ناصر علي')).toBeVisible();
  await expect(app.page.getByRole('searchbox')).toHaveCount(0);
});

test('an import shows each refused row, saves the rest and adds nobody twice', async ({
  app,
  t,
}) => {
  await app.open('company-new', 'ImportWorkers');
  await chooseFile(app, fixture('five-bad-rows.csv'));
  await expect(app.text('Iqama Number')).toBeVisible();
  await expect(app.text(t('roster.refusedNote', { count: 5 }))).toBeVisible();
  await expect(app.text(translate(app.language, 'rowIdRepeated', { row: 2 }))).toBeVisible();
  await app.tap(t('roster.confirm', { count: 2 }));
  await expect(app.text(t('roster.imported', { count: 2 }))).toBeVisible();

  await app.open('company-new', 'ImportWorkers');
  await chooseFile(app, fixture('five-bad-rows.csv'));
  await expect(app.text(t('roster.nothingToDo'))).toBeVisible();
});

test('pasted rows without a gender ask for it once', async ({ app, t, standIn }) => {
  await app.open('company-new', 'ImportWorkers');
  await app.field(t('roster.pasteLabel')).fill('Maricel Cruz\t2000000003\tFilipina');
  await app.tap(t('roster.readPasted'));
  await app.tap(t('common.housingFor.female'));
  await app.tap(t('roster.confirm', { count: 1 }));
  await expect(app.text(t('roster.imported', { count: 1 }))).toBeVisible();
  const { items } = await (
    await standIn.as('company-new')
  ).call(workerCalls.list, { search: 'cruz' });
  expect(items).toMatchObject([{ gender: 'female', nationality: 'PH' }]);
});

test('one worker among 650 is found by ID and edited', async ({ app, t, standIn }) => {
  const { call } = await standIn.as('company-large');
  const { ids } = await call(workerCalls.listIds, {});
  const { name, idNumber } = await call(workerCalls.show, { id: ids.at(-1)! });
  await app.open('company-large', 'Workers');
  await app.page.getByRole('searchbox').fill(idNumber);
  await app.tap(app.front.getByRole('button').filter({ hasText: name }));
  await app.tap(t('common.edit'));
  await app.field(t('workers.field.phone')).fill('0501234567');
  await app.tap(t('common.save'));
  await expect(app.text('+966501234567')).toBeVisible();
});

test('selecting all acts on everyone who matches, not only those loaded', async ({
  app,
  t,
  standIn,
}) => {
  const { call } = await standIn.as('company-large');
  const matching = (await call(workerCalls.list, { search: 'an' })).total;
  expect(matching).toBeGreaterThan(80);
  await app.open('company-large', 'Workers');
  await app.page.getByRole('searchbox').fill('an');
  await expect(app.text(t('workers.matching', { count: matching }))).toBeVisible();
  await app.tap(t('common.selectAll'));
  await app.tap(t('housing.moreActions'));
  await app.tap(t('workers.setCrew'));
  await app.field(t('workers.field.crew')).fill('Night shift');
  await app.tap(t('common.save'));
  await expect
    .poll(async () => (await call(workerCalls.list, { crew: 'Night shift' })).total)
    .toBe(matching);
});

test('the export imports again unchanged', async ({ app, t }, testInfo) => {
  await app.open('company-large', 'Workers');
  const download = app.page.waitForEvent('download');
  await app.tap(t('workers.export'));
  await (await download).saveAs(testInfo.outputPath('workers.xlsx'));
  await app.tap(t('workers.import'));
  await chooseFile(app, testInfo.outputPath('workers.xlsx'));
  await expect(app.control(t('roster.tab.unchanged'))).toContainText('650');
  await expect(app.text(t('roster.nothingToDo'))).toBeVisible();
});

test('"select all" adds up over searches, and never outlives its filter', async ({
  app,
  t,
  standIn,
  page,
}) => {
  const { call } = await standIn.as('company-large');
  const { items } = await call(workerCalls.list, {});
  await app.open('company-large', 'Workers');
  for (const [index, { id, name }] of items.slice(-2).entries()) {
    await app.field(t('workers.search')).fill((await call(workerCalls.show, { id })).idNumber);
    await expect(app.text(t('workers.matching', { count: 1 }))).toBeVisible();
    await expect(app.control(name).first()).toBeVisible();
    await app.tap(t('common.selectAll'));
    await expect(app.text(t('common.selected', { count: index + 1 }))).toBeVisible();
  }

  await app.tap(t('common.clearSearch'));
  const held = new Promise<Route>(
    (resolve) => void page.route(`**${workerCalls.listIds.path}*`, resolve),
  );
  await app.tap(t('common.selectAll'));
  await app.tap(t('workers.status.noBed'));
  await (await held).continue();
  await expect(app.control(t('common.selectAll'))).toBeEnabled();
  await expect(app.control(t('housing.release'))).toHaveCount(0);
});
