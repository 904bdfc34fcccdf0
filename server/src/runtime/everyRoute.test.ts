import { hasBody, type Call, type Role } from '@housing/domain';
import { expect, it } from 'vitest';
import { claimAddress } from '../accounts/users';
import { newCompany, newOwner, newStaff, signIn } from '../testing/accounts';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();

function send(call: Call, token?: string, body = '{}') {
  const url = call.path.replace(/:\w+/g, '999999');
  return fetch(server.visitor.url + url, {
    method: call.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(hasBody(call) && { 'content-type': 'application/json' }),
    },
    body: hasBody(call) ? body : undefined,
  });
}

async function tokensByRole() {
  const { id } = await claimAddress(server.work(), { email: 'new@example.com' }, 'en');
  return new Map<Role, string | undefined>([
    ['newcomer', (await signIn(server, { role: 'newcomer', userId: id })).token],
    ['company', (await newCompany(server)).token],
    ['owner', (await newOwner(server)).token],
    ['staff', (await newStaff(server)).token],
  ]);
}

it('refuses every private route to strangers and to each role it does not name', async () => {
  const tokens = await tokensByRole();
  const guarded = server.routes.map(({ call }) => call).filter(({ roles }) => roles !== 'public');
  expect(guarded.length).toBeGreaterThan(10);
  for (const call of guarded) {
    expect((await send(call)).status, call.path).toBe(401);
    expect((await send(call, 'made-up')).status, call.path).toBe(401);
    for (const [role, token] of tokens) {
      if (!call.roles.includes(role)) expect((await send(call, token)).status, call.path).toBe(403);
    }
  }
});

it('answers malformed bodies and unknown ids on every route without a server fault', async () => {
  const tokens = await tokensByRole();
  for (const { call } of server.routes.filter(
    ({ call }) => !/sign-out|me.deletion/.test(call.path),
  )) {
    const token = [...tokens].find(([role]) => call.roles.includes(role))?.[1];
    for (const body of ['{}', '{', '[]', 'null', '"text"']) {
      expect((await send(call, token, body)).status, `${call.path} ${body}`).toBeLessThan(500);
    }
  }
});

it('describes every route in the OpenAPI page', async () => {
  const { paths }: any = await (await fetch(`${server.visitor.url}/openapi.json`)).json();
  expect(Object.values(paths).flatMap((path: any) => Object.keys(path))).toHaveLength(
    server.routes.length,
  );
  expect(
    paths['/companies'].post.requestBody.content['application/json'].schema.required,
  ).toContain('crNumber');
});
