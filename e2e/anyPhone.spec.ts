import {
  assignmentCalls,
  certificateCalls,
  contractCalls,
  propertyCalls,
  workerCalls,
  type Id,
} from '@housing/domain';
import type { Locator } from '@playwright/test';
import { propertyFields } from '../server/src/testing/properties';
import { expect, type StandIn, test } from './support';
import { savedPdfText } from './support/files';

test.use({ standInSettings: { now: '2027-04-01T09:00:00+03:00' } });

const NAME = 'سلسبيل عبد الحليم';

/** A certified worker in bed B-12, under licence 1445-778, from 1 to 30 April. */
async function houseInTwelfthBed(standIn: StandIn): Promise<Id> {
  const [owner, staff] = [await standIn.as('owner'), await standIn.as('staff')];
  const company = await standIn.as('company-new');
  const roomGroups = [{ firstLabel: '101', roomCount: 1, bedsPerRoom: 12 }];
  const { id } = await owner.call(propertyCalls.add, { ...propertyFields, roomGroups });
  await owner.call(propertyCalls.submit, { id });
  const startDate = '2027-04-01';
  await staff.call(propertyCalls.setPrice, {
    id,
    effectiveFrom: startDate,
    bedRateHalalas: 50_000,
    fees: [],
  });
  await staff.call(propertyCalls.approve, { id });
  const booking = await company.call(contractCalls.book, {
    propertyId: id,
    bedCount: 12,
    startDate,
    terms: 1,
  });
  await staff.call(contractCalls.approve, { id: booking.id });
  const { id: workerId } = await company.call(workerCalls.add, {
    name: NAME,
    idNumber: '2412345678',
    nationality: 'YE',
    gender: 'male',
    phone: '+966501234567',
  });
  const beds = await company.call(assignmentCalls.bedChoices, { id: workerId });
  const bedId = beds.items.find(({ label }) => label === 'B-12')!.id;
  await company.call(assignmentCalls.assign, { workerId, bedId });
  await staff.call(certificateCalls.issue, { workerIds: [workerId] });
  return workerId;
}

/** The characters of `code`, which the element holds, in the order that they are drawn. */
function drawnLeftToRight(target: Locator, code: string): Promise<string> {
  return target.evaluate((element, code) => {
    const node = [...element.childNodes].find(({ textContent }) => textContent?.includes(code))!;
    const start = node.textContent!.indexOf(code);
    const drawn = [...code].map((sign, index) => {
      const range = new Range();
      range.setStart(node, start + index);
      range.setEnd(node, start + index + 1);
      return { sign, left: range.getBoundingClientRect().left };
    });
    return drawn
      .sort((one, other) => one.left - other.left)
      .map(({ sign }) => sign)
      .join('');
  }, code);
}

test.describe('on a phone set to Saudi Arabic and to Los Angeles time', () => {
  test.use({ locale: 'ar-SA', timezoneId: 'America/Los_Angeles' });

  test('30 April stays 30 April, and codes beside an Arabic name keep their order', async ({
    app,
    t,
    standIn,
    language,
    page,
  }) => {
    const expectInOrder = async (code: string) =>
      expect(await drawnLeftToRight(app.text(code), code)).toBe(code);
    await app.open('company-new', `WorkerDetail/${await houseInTwelfthBed(standIn)}`);
    await expect(page.locator('html')).toHaveAttribute('dir', { ar: 'rtl', en: 'ltr' }[language]);
    await expectInOrder('B-12');
    await expectInOrder('+966501234567');

    await app.open('company-new', 'Documents');
    await app.tap(t('documents.compliance'));
    await expectInOrder('1445-778');
    await app.tap(t('documents.valid'));
    await app.tap(app.text(NAME));
    await expect(app.text({ ar: '30 أبريل 2027', en: '30 Apr 2027' }[language])).toBeVisible();
    const printed = await savedPdfText(app, t('common.share'));
    for (const fact of ['سلسبيل', 'B-12', '1445-778', '30 Apr 2027'])
      expect(printed).toContain(fact);
  });
});

test('a name keeps its own direction, and its script is drawn on a computer without the font', async ({
  app,
  standIn,
  language,
  page,
}) => {
  const [crew, drawn] = language === 'ar' ? ['Steel Co.', 'Steel Co.'] : ['فريق A', 'A قيرف'];
  const company = await standIn.as('company-small');
  const { id } = await company.call(workerCalls.add, {
    name: 'রহিমা বেগম',
    idNumber: '2412345679',
    nationality: 'BD',
    gender: 'female',
    crew,
  });
  const loadedRanges = () =>
    page.evaluate(() =>
      [...document.fonts].flatMap((face) => (face.status === 'loaded' ? face.unicodeRange : [])),
    );
  await app.open(company, `WorkerDetail/${id}`);
  expect(await drawnLeftToRight(app.text(crew), crew)).toBe(drawn);
  await expect.poll(loadedRanges).toContain('U+980-9FF');
  expect(await loadedRanges()).not.toContain('U+900-97F');
});
