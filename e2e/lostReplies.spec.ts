import {
  accountCalls,
  assignmentCalls,
  contractCalls,
  dayOf,
  unitCalls,
  workerCalls,
} from '@housing/domain';
import { expect, test, type App } from './support';

/** The next write reaches the server, but its reply does not come back. */
async function loseNextReply({ page }: App) {
  let isLost = false;
  await page.route('**/*', async (route) => {
    if (isLost || route.request().method() !== 'POST') return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

test('a release whose reply was lost does not stand in for a later one', async ({
  app,
  t,
  standIn,
}) => {
  const { call } = await standIn.as('company-large');
  const { id, bed } = (await call(workerCalls.list, { status: 'in' })).items[0]!;

  await app.open('company-large', `WorkerDetail/${id}`);
  await app.tap(t('housing.release'));
  await expect(app.text(t('housing.releaseEffect'))).toBeVisible();
  await loseNextReply(app);
  await app.tap(t('housing.release'));
  await expect(app.front).toContainText(t('common.unreachable'));
  await app.tap(t('common.cancel'));

  await app.tap(t('housing.assign'));
  await app.tap(app.front.getByRole('button').filter({ hasText: bed!.propertyName }).first());
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await app.tap(t('housing.release'));
  await expect(app.text(t('housing.releaseEffect'))).toBeVisible();
  await app.tap(t('housing.release'));
  await app.tap(t('contracts.keepBeds'));
  expect((await call(workerCalls.show, { id })).status).toBe('noBed');
});

test('trying a move again after a lost reply does not move the workers back', async ({
  app,
  t,
  standIn,
}) => {
  const [company, staff] = [await standIn.signIn('mover@example.com'), await standIn.as('staff')];
  const { call } = company;
  await call(accountCalls.onboardCompany, {
    name: 'Movers',
    crNumber: '1010987654',
    city: 'riyadh',
    contactName: 'Huda Saleh',
  });
  await call(workerCalls.add, {
    name: 'Omar Farouk',
    idNumber: '2987654321',
    nationality: 'EG',
    gender: 'male',
  });
  const { items } = await call(unitCalls.list, {});
  const [home, target] = items.filter(
    (unit) => unit.genderDesignation === 'male' && unit.freeBeds > 0,
  );
  const startDate = dayOf(await standIn.now());
  for (const { id: propertyId } of [home!, target!]) {
    const { id } = await call(contractCalls.book, { propertyId, bedCount: 1, startDate, terms: 1 });
    await staff.call(contractCalls.approve, { id });
    await call(assignmentCalls.fill, {});
  }

  await app.open(company, 'Workers');
  await app.tap(t('common.selectAll'));
  await app.tap(t('housing.moreActions'));
  await app.tap(t('housing.moveToProperty'));
  await expect(app.control(target!.name)).toBeChecked();
  await loseNextReply(app);
  await app.tap(t('housing.move'));
  // Once the connection is back, only the property that they left has free beds.
  await expect(app.control(home!.name)).toBeVisible();
  await app.tap(t('housing.move'));
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  expect((await call(workerCalls.list, { propertyId: target!.id })).total).toBe(1);
});
