import { workerCalls } from '@housing/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { newCompany, newOwner, newStaff } from '../testing/accounts';
import { useTestServer } from '../testing/testServer';
import { addWorkers } from '../testing/workers';

const server = useTestServer();
const ahmed = {
  name: 'أحمد عبد الله مصطفى',
  idNumber: '2255512575',
  nationality: 'EG',
  gender: 'male',
  phone: '0521234567',
} as const;

let company: Awaited<ReturnType<typeof newCompany>>;
beforeEach(async () => void (company = await newCompany(server)));

describe('adding and editing', () => {
  it('reads Arabic and Persian digits, and adds once per key', async () => {
    const typed = { ...ahmed, idNumber: '٢٢٥٥٥١٢٥٧٥', phone: '۰۵۲ ۱۲۳ ۴۵۶۷', crew: ' ' };
    const add = () => company.call(workerCalls.add, typed, { idempotencyKey: 'once' });
    const [first, replay] = await Promise.all([add(), add()]);
    expect(first).toMatchObject({
      idNumber: '2255512575',
      phone: '+966521234567',
      crew: null,
      status: 'noBed',
    });
    expect(replay).toEqual(first);
  });

  it('words each wrong field', async () => {
    const wrong = { ...ahmed, name: '123', idNumber: '3255512575', nationality: 'XX', phone: '12' };
    const { status, fields } = await company.refusal(workerCalls.add, wrong);
    expect([status, Object.keys(fields!)]).toEqual([
      422,
      ['name', 'idNumber', 'nationality', 'phone'],
    ]);
  });

  it('keeps an ID unique within a company only, and lets workers share a phone', async () => {
    await company.call(workerCalls.add, ahmed);
    const { id } = await company.call(workerCalls.add, {
      ...ahmed,
      name: 'Omar Ali',
      idNumber: '2000000009',
    });
    const taken = {
      code: 'workerIdTaken',
      fields: { idNumber: expect.stringContaining(ahmed.name) },
    };
    expect(await company.refusal(workerCalls.add, { ...ahmed, restore: true })).toMatchObject(
      taken,
    );
    expect(await company.refusal(workerCalls.edit, { ...ahmed, id })).toMatchObject(taken);
    expect((await (await newCompany(server)).call(workerCalls.add, ahmed)).name).toBe(ahmed.name);
  });

  it('replaces the details, so that a phone can be cleared and the new name is found', async () => {
    const { id } = await company.call(workerCalls.add, ahmed);
    const edited = await company.call(workerCalls.edit, {
      ...ahmed,
      id,
      name: 'Mona Ali',
      gender: 'female',
      phone: '',
    });
    expect(edited).toMatchObject({ name: 'Mona Ali', gender: 'female', phone: null });
    expect((await company.call(workerCalls.list, { search: 'mona' })).total).toBe(1);
  });

  it("sets a crew in bulk, skipping another company's worker", async () => {
    const ours = await addWorkers(server, company, 3);
    const theirs = await addWorkers(server, await newCompany(server), 1);
    const result = await company.call(workerCalls.setCrew, {
      workerIds: [...ours.slice(1), ...theirs],
      crew: 'Night',
    });
    expect(result.done).toHaveLength(2);
    expect(result.skipped).toMatchObject([{ workerId: theirs[0] }]);
    expect((await company.call(workerCalls.count)).crews).toEqual([{ name: 'Night', count: 2 }]);
    expect((await company.call(workerCalls.listIds, { crew: 'Night' })).ids.sort()).toEqual(
      ours.slice(1).sort(),
    );
  });
});

describe('the list', () => {
  it('pages through everyone once, namesakes included, showing four digits of an ID', async () => {
    const ids = [
      ...(await addWorkers(server, company, 50, { name: 'Same Name' })),
      ...(await addWorkers(server, company, 45)),
    ];
    const seen = [];
    for (let cursor: string | null | undefined; cursor !== null;) {
      const page: any = await company.call(workerCalls.list, { cursor, limit: 30 });
      expect(page.total).toBe(95);
      expect(JSON.stringify(page.items)).not.toMatch(/\d{9}/);
      seen.push(...page.items.map(({ id }: any) => id));
      cursor = page.next;
    }
    expect(seen).toEqual((await company.call(workerCalls.listIds)).ids);
    expect(seen.sort()).toEqual(ids.sort());
  });

  it.each([
    ['احمد مصطفي', 'أحمد'],
    ['عَبدالله', 'أحمد'],
    ['REYES jose', 'José'],
    ['٢٥٧٥', 'أحمد'],
    ['2255512575', 'أحمد'],
    ['052 123', 'أحمد'],
    ['+966521234567', 'أحمد'],
    ['%', ''],
    ["'; --", ''],
  ])('searched for %s finds "%s"', async (search, found) => {
    await company.call(workerCalls.add, ahmed);
    await addWorkers(server, company, 1, { name: 'José Reyes', phone: null });
    const { items } = await company.call(workerCalls.list, { search });
    expect(items.map(({ name }) => name.split(' ')[0]).join()).toBe(found);
  });

  it('is closed to other companies and to owners, and open to staff', async () => {
    const { id } = await company.call(workerCalls.add, ahmed);
    const { companyId } = company.caller;
    const other = await newCompany(server);
    expect((await other.call(workerCalls.list, { companyId })).total).toBe(0);
    expect((await other.refusal(workerCalls.show, { id })).status).toBe(404);
    expect((await other.refusal(workerCalls.edit, { ...ahmed, id })).status).toBe(404);
    expect((await (await newOwner(server)).refusal(workerCalls.list, { companyId })).status).toBe(
      403,
    );
    expect((await (await newStaff(server)).call(workerCalls.list, { companyId })).total).toBe(1);
  });
});
