import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { addressCall, hasBody, MAX_ROSTER_ROWS, propertyCalls, rosterCalls } from '@housing/domain';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { MEGABYTE } from '../platform/http/readInput';
import { newCompany, newOwner } from '../testing/accounts';
import { propertyFields } from '../testing/properties';
import { everyAttempt, fieldsOf, type Attempt } from '../testing/routeTable/attempts';
import { buildScene } from '../testing/routeTable/scene';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();

/** Announces a body and sends none of it, so only a refusal on sight can answer. */
async function announce({ call, input }: Attempt, token: string | undefined, bytes: number) {
  const request = http.request(server.visitor.url + addressCall(call, input).url, {
    method: call.method,
    headers: {
      authorization: `Bearer ${token}`,
      'accept-language': 'en',
      'content-type': call.upload ? 'multipart/form-data; boundary=b' : 'application/json',
      'content-length': bytes,
    },
  });
  request.flushHeaders();
  const [reply] = await once(request, 'response');
  return json(reply).finally(() => request.destroy());
}

it('refuses a body, file or list past its limit on every route, and names the limit', async () => {
  const scene = await buildScene(server);
  for (const attempt of everyAttempt(server, scene).filter(({ call }) => hasBody(call))) {
    const { name, call, role, input, send } = attempt;
    const names = (limit: string) => ({ message: expect.stringContaining(limit) });
    const megabytes = call.upload?.maxMegabytes ?? call.maxBodyMegabytes ?? 1;
    const announced = (megabytes + (call.upload ? 1 : 0)) * MEGABYTE + 1;
    expect
      .soft(await announce(attempt, scene.clientOf(role).token, announced), name)
      .toMatchObject(names(`${megabytes} MB`));
    if (call.upload) {
      const file = { name: 'large', bytes: Buffer.alloc(megabytes * MEGABYTE + 1) };
      expect
        .soft(await (await send(input, { file })).json(), name)
        .toMatchObject(names(`${megabytes} MB`));
    }

    for (const [field, { type, maxItems }] of Object.entries(fieldsOf(call))) {
      if (type !== 'array' || !(field in input)) continue;
      const [item] = input[field] as unknown[];
      const items = Array.from({ length: maxItems! + 1 }, (_, n) =>
        /ids$/i.test(field) ? String(n + 1) : item,
      );
      const { fields }: any = await (await send({ ...input, [field]: items })).json();
      expect.soft(fields?.[field], `${name}: ${field}`).toBe(`Choose at most ${maxItems}.`);
    }
  }
});

it('refuses a small file that holds a huge picture, and names the limit', async () => {
  const owner = await newOwner(server);
  const draft = await owner.call(propertyCalls.add, propertyFields);
  const create = { width: 7200, height: 7200, channels: 3, background: 'white' } as const;
  const file = { name: 'wall.jpg', bytes: await sharp({ create }).jpeg().toBuffer() };
  const { message } = await owner.refusal(propertyCalls.addPhoto, draft, { file });
  expect(message).toContain('50 megapixels');
});

it('takes a pasted list of the most rows allowed, although it is over a megabyte', async () => {
  const company = await newCompany(server);
  const row = (n: number) => `عبدالرحمن بن عبدالعزيز بن عبدالله بن محمد القحطاني\t${2e9 + n}\tSA`;
  const paste = (rows: number) => {
    const text = ['Name\tID\tNationality', ...Array.from({ length: rows }, (_, n) => row(n))].join(
      '\n',
    );
    expect(Buffer.byteLength(text)).toBeGreaterThan(MEGABYTE);
    return { text, gender: 'male', dryRun: true } as const;
  };
  const { workers } = await company.call(rosterCalls.importText, paste(MAX_ROSTER_ROWS));
  expect(workers).toHaveLength(MAX_ROSTER_ROWS);
  const { message } = await company.refusal(rosterCalls.importText, paste(MAX_ROSTER_ROWS + 1));
  expect(message).toMatch(/10,?000/);
});
