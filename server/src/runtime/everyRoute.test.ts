import { accountCalls, deletionCalls, EVERY_ROLE, inviteCalls, type Call } from '@housing/domain';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, it } from 'vitest';
import { Client } from '../testing/client';
import { textOfReply } from '../testing/downloads';
import { everyAttempt, nameOf } from '../testing/routeTable/attempts';
import { buildScene } from '../testing/routeTable/scene';
import { ID_NUMBER_START } from '../testing/routeTable/tenant';
import { validInputs } from '../testing/routeTable/validCalls';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
const calls = () => server.routes.map(({ call }) => call);

it('is open to the public only for signing in and the health check', () => {
  expect(
    calls()
      .filter(({ roles }) => roles === 'public')
      .map(nameOf)
      .sort(),
  ).toEqual([
    'GET /health',
    'POST /auth/invite',
    'POST /auth/otp/request',
    'POST /auth/otp/verify',
    'POST /demo/sign-in',
  ]);
});

it('has no route outside the table, and describes the table in valid OpenAPI', async () => {
  const mounted = server.http
    .printRoutes({ commonPrefix: false })
    .match(/GET|POST|PUT|PATCH|DELETE/g);
  const outside = ['GET /openapi.json', 'GET /stand-in/outbox', 'PUT /stand-in/clock'];
  expect(mounted).toHaveLength(calls().length + outside.length);

  const page: any = await (await fetch(`${server.visitor.url}/openapi.json`)).json();
  expect(await new Validator().validate(page)).toEqual({ valid: true });
  expect(Object.values(page.paths).flatMap(Object.keys as any)).toHaveLength(calls().length);
});

it('refuses every other route when signed out, and to each role that it does not name', async () => {
  const { ours, rewind } = await buildScene(server);
  const forger = new Client(server.visitor.url, 'made-up');
  const check = async (client: Client, call: Call, status: number, who: string) => {
    const refused = await client.send(call, validInputs(call, ours, 'staff')[0]!);
    expect.soft(refused.status, `${nameOf(call)} as ${who}`).toBe(status);
  };
  for (const call of calls().filter(({ roles }) => roles !== 'public')) {
    await check(server.visitor, call, 401, 'nobody');
    await check(forger, call, 401, 'a forger');
    if (call.leadsOnly) await check(ours.technician, call, 403, 'a technician');
    for (const role of EVERY_ROLE) {
      if (!call.roles.includes(role)) await check(ours[role], call, 403, role);
    }
  }
  expect(await rewind()).toEqual({});
});

/** The marks of the scene's texts, and the stock names, that each role must never be shown. */
const HIDDEN = {
  public: /Neighbour|Stranger|Internal/,
  newcomer: /Neighbour|Stranger|Internal|OursMate|OursOffice/,
  company: /Neighbour|Stranger|Internal/,
  worker: /Neighbour|Stranger|Internal|OursMate|OursOffice|Opinion/,
  owner: /Neighbour|Stranger|Internal|Ours|Opinion|Test Staff|Test Manager|"photos":\[\{/,
  staff: /Hash|fileKey/,
};

/** One worker's own page or paper, and the workbook that a manager edits and imports again. */
const SHOWS_ID_NUMBERS = /^\/(workers(\/:id|\/export)?|certificates(\/:id)?\/pdf)$/;

it('serves every route to each role that it names, with nothing that is not for them', async () => {
  const scene = await buildScene(server);
  for (const { name, call, role, input, send } of everyAttempt(server, scene)) {
    const reply = await send(input);
    const text = await textOfReply(reply);
    // A new route that needs input fails here until validCalls.ts has a line for it.
    expect.soft(reply.status, `${name}: ${text}`).toBe(200);
    expect.soft(text, name).not.toMatch(HIDDEN[role]);
    if (!SHOWS_ID_NUMBERS.test(call.path) || text.startsWith('{"items"')) {
      expect.soft(text, name).not.toContain(ID_NUMBER_START);
    }
    if (call.method !== 'GET') await scene.rewind();
  }
});

/** No code is kept in clear to be given again, so a replay replaces it with another. */
const MINTS_CODES: Call[] = [inviteCalls.invite, inviteCalls.printSlips];
/** These create nothing, and remove what a replay would need. */
const ENDINGS: Call[] = [accountCalls.signOut, deletionCalls.request, deletionCalls.complete];

it('creates nothing more, and gives the first reply, when any create is replayed', async () => {
  const scene = await buildScene(server);
  const rowCounts = async () =>
    Object.entries(await scene.rewind()).map(([table, rows]) => [
      table,
      JSON.parse(rows ?? '[]').length,
    ]);
  const posts = everyAttempt(server, scene).filter(
    ({ call, role }) => call.method === 'POST' && role !== 'public' && !ENDINGS.includes(call),
  );
  for (const { name, call, input, send } of posts) {
    const post = async () => textOfReply(await send(input, { idempotencyKey: 'same' }));
    await post();
    const afterOne = await rowCounts();
    const [first, second] = [await post(), await post()];
    expect.soft(await rowCounts(), name).toEqual(afterOne);
    if (!MINTS_CODES.includes(call)) expect.soft(second, name).toBe(first);
  }
});
