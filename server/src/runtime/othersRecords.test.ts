import { hasBody } from '@housing/domain';
import { expect, it } from 'vitest';
import { addSampleData } from '../sample/addSampleData';
import { newCompany, newOwner } from '../testing/accounts';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();

/** What every company may see of a listed property. */
const LISTED = /^GET \/(units|unit-photos)\//;

it("gives a company or owner with no records nothing at anyone else's ids", async () => {
  // The file's database is new, so the sample's records start at 1.
  await addSampleData(server.work());
  const answered = new Set<string>();
  for (const { caller, token } of [await newCompany(server), await newOwner(server)]) {
    for (const { call } of server.routes) {
      if (!call.path.includes(':') || !call.roles.includes(caller.role)) continue;
      for (const id of ['1', '2', '3']) {
        const response = await fetch(server.visitor.url + call.path.replace(/:\w+/g, id), {
          method: call.method,
          headers: {
            authorization: `Bearer ${token}`,
            ...(hasBody(call) && { 'content-type': 'application/json' }),
          },
          body: hasBody(call) ? '{}' : undefined,
        });
        if (response.ok) answered.add(`${call.method} ${call.path}`);
      }
    }
  }
  expect(answered).toContain('GET /units/:id');
  expect([...answered].filter((route) => !LISTED.test(route))).toEqual([]);
});
