import { contractCalls, type ContractDetail, type Problem } from '@housing/domain';
import { describe, expect, it } from 'vitest';
import { newCompany } from '../testing/accounts';
import { bookingScene } from '../testing/bookingScene';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
const { book, list } = contractCalls;

describe('simultaneous bookings', () => {
  it('never oversell 10 beds among 200, and each refusal names the true count', async () => {
    const { staff, booking, freeBeds } = await bookingScene(server);
    const companies = await Promise.all(Array.from({ length: 20 }, () => newCompany(server)));
    const replies = await Promise.all(
      companies.flatMap((company) =>
        Array.from({ length: 10 }, async () => {
          const response = await company.send(book, booking({ bedCount: 3 }));
          return response.ok ? 'held' : ((await response.json()) as Problem).message;
        }),
      ),
    );
    expect(replies.filter((reply) => reply === 'held')).toHaveLength(3);
    expect(replies.filter((reply) => reply !== 'held')).toEqual(Array(197).fill('1 bed available'));
    expect(await freeBeds()).toBe(1);
    expect((await staff.call(list, {})).items).toHaveLength(3);
  }, 60_000);

  it('give six beds to one of two companies, whose replay gets the same contract', async () => {
    const { company, staff, booking } = await bookingScene(server);
    const rivals = [company, await newCompany(server)];
    const race = (): Promise<Partial<ContractDetail & Problem>[]> =>
      Promise.all(
        rivals.map(async (rival) => {
          const options = { idempotencyKey: 'six-beds' };
          const response = await rival.send(book, booking({ bedCount: 6 }), options);
          return (await response.json()) as ContractDetail | Problem;
        }),
      );
    const replies = await race();
    expect(replies.map((it) => it.status ?? it.message).sort()).toEqual([
      '4 beds available',
      'requested',
    ]);
    expect(await race()).toEqual(replies);
    expect((await staff.call(list, {})).items).toHaveLength(1);
  });

  it('renew a contract once when two managers tap together', async () => {
    const { company, agree, show } = await bookingScene(server);
    const { id } = await agree();
    const renew = (): Promise<Response> => company.send(contractCalls.renew, { id, terms: 1 });
    const replies = await Promise.all([renew(), renew()]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect((await show(id)).endDate).toBe('2027-08-31');
  });
});
