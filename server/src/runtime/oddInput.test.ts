import { addressCall, hasBody, rosterCalls, type Language } from '@housing/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { CallOptions } from '../testing/client';
import { textOfReply } from '../testing/downloads';
import {
  everyAttempt,
  fieldsOf,
  nameOf,
  passesSchema,
  pathIdsOf,
  type Attempt,
} from '../testing/routeTable/attempts';
import { MARKUP } from '../testing/routeTable/landlord';
import {
  BROKEN_BODIES,
  ODD_HEADERS,
  ODD_TEXTS,
  ODD_VALUES,
  oddVariants,
} from '../testing/routeTable/oddValues';
import { buildScene, type Scene } from '../testing/routeTable/scene';
import { ROSTER, withFile } from '../testing/routeTable/uploads';
import type { Input } from '../testing/routeTable/validCalls';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();

/** Another SEED picks other roles, other refused values and other parts of nested lists. */
let seed = Number(process.env.SEED ?? 1);
function sample<Item>(items: Item[], count: number): Item[] {
  const size = Math.min(count, items.length);
  const subsets = fc.shuffledSubarray(items, { minLength: size, maxLength: size });
  return fc.sample(subsets, { seed: seed++, numRuns: 1 })[0]!;
}

/** Each valid input of each route, as one of the roles that may send it. */
function attemptsOn(scene: Scene): Attempt[] {
  const shuffled = sample(everyAttempt(server, scene), Infinity);
  return [...new Map(shuffled.map((each) => [nameOf(each.call) + each.variant, each])).values()];
}

/** Expects no fault, undoes any write, and gives the status. */
async function survives(scene: Scene, attempt: Attempt, input: Input, options?: CallOptions) {
  const { name, call, role, send } = attempt;
  const reply = await send(input, options);
  await reply.arrayBuffer();
  if (reply.status >= 500) expect.soft(reply.status, `${name} ${JSON.stringify(input)}`).toBe(422);
  if (call.method !== 'GET' && (reply.ok || role === 'public')) await scene.rewind();
  return reply.status;
}

/** A query or a form can carry only text. */
function canCarry({ call }: Attempt, value: unknown): boolean {
  return (hasBody(call) && !call.upload) || typeof value !== 'object';
}

function oddInputs(attempt: Attempt): Input[] {
  const { call, input } = attempt;
  const { cursor, ...fields } = fieldsOf(call);
  const inFields = Object.entries(fields).flatMap(([field, schema]) => {
    const isFreeText = passesSchema(call, { ...input, [field]: MARKUP });
    const values = isFreeText ? [...ODD_TEXTS, null, 7] : oddVariants(input[field]);
    const inputs = [...values, ...(schema.enum ?? [])]
      .filter((value) => canCarry(attempt, value))
      .map((value) => ({ ...input, [field]: value }));
    const refused = inputs.filter((each) => !passesSchema(call, each));
    // Values that a schema reads alike would only repeat a call.
    const accepted = new Map(
      inputs
        .filter((each) => !refused.includes(each))
        .map((each) => [JSON.stringify(call.input?.parse(each)), each]),
    );
    return [...sample([...accepted.values()], 20), ...sample(refused, 2)];
  });
  const badIds = ['0', '1e3', '\0', '9223372036854775808', 'x'.repeat(200)];
  const inPath = pathIdsOf(call).flatMap((field) =>
    ['999999999999999999', ...sample(badIds, 1)].map((id) => ({ ...input, [field]: id })),
  );
  return [...inFields, ...inPath];
}

it('answers an odd value in any one field of a valid call without a fault', async () => {
  const scene = await buildScene(server);
  let served = 0;
  for (const attempt of attemptsOn(scene)) {
    for (const input of oddInputs(attempt)) {
      if ((await survives(scene, attempt, input)) === 200) served++;
    }
  }
  expect(served).toBeGreaterThan(500);
});

it('answers forged cursors without a fault', async () => {
  const scene = await buildScene(server);
  for (const attempt of attemptsOn(scene).filter(({ call }) => fieldsOf(call).cursor)) {
    const { next }: any = await (await attempt.send({ ...attempt.input, limit: 1 })).json();
    const key = next && JSON.parse(Buffer.from(next, 'base64url').toString());
    const keys = Array.isArray(key)
      ? oddVariants(key).slice(ODD_VALUES.length)
      : sample(ODD_VALUES, 8);
    const cursors = keys.map((odd) => Buffer.from(JSON.stringify(odd) ?? '').toString('base64url'));
    for (const cursor of ['%', ...cursors])
      await survives(scene, attempt, { ...attempt.input, cursor });
  }
});

it('refuses unreadable bodies and files, and takes odd headers in its stride', async () => {
  const scene = await buildScene(server);
  for (const attempt of attemptsOn(scene)) {
    const { name, call, role, input } = attempt;
    const [idempotencyKey, language] = sample(ODD_HEADERS, 2) as [string, Language];
    expect
      .soft(await survives(scene, attempt, input, { idempotencyKey, language }), name)
      .toBe(200);

    for (const [type, body] of sample(
      BROKEN_BODIES,
      call.upload ? Infinity : hasBody(call) ? 3 : 0,
    )) {
      const reply = await fetch(server.visitor.url + addressCall(call, input).url, {
        method: call.method,
        headers: { 'content-type': type, authorization: `Bearer ${scene.clientOf(role).token}` },
        body,
      });
      expect.soft([400, 415, 422], `${name} ${type} ${await reply.text()}`).toContain(reply.status);
    }

    const { file } = await withFile(call);
    for (const bytes of file ? ['', '\0', 'PK\x03\x04', '<svg/>', file.bytes.slice(0, 4)] : []) {
      const options = { file: { name: sample(ODD_TEXTS.slice(0, 9), 1).join(), bytes } };
      expect.soft(await survives(scene, attempt, input, options), name).toBe(422);
    }
  }
});

it('keeps what people typed as text in every PDF, workbook and download header', async () => {
  const scene = await buildScene(server);
  const rows = ODD_TEXTS.map((text) => `"${text.replaceAll('"', '""')}"`).flatMap((cell, n) => [
    `${cell},${2_300_000_000 + n},BD,male,Steel`,
    `Rafiq,${2_400_000_000 + n},BD,male,${cell}`,
  ]);
  const text = [ROSTER.replace('\n', ',Crew\n'), ...rows].join('\n');
  const { workers } = await scene.ours.company.call(rosterCalls.importText, { text });
  expect(workers.length).toBeGreaterThan(ODD_TEXTS.length);

  const squeezed = (words: string) => words.replace(/\s/g, '').replace(/&\w+;|[<>"']/g, '');
  const written = attemptsOn(scene).filter(({ call }) => /pdf|export|slips/.test(call.path));
  expect(written.length).toBeGreaterThan(5);
  for (const { name, call, input, send } of written) {
    const reply = await send(input);
    const disposition = reply.headers.get('content-disposition');
    expect.soft(disposition, name).toMatch(/^attachment; filename="[\w-]+\.(pdf|xlsx)"$/);
    const content = await textOfReply(reply);
    // Neither a formula, nor markup, nor a direction override.
    expect.soft(content, name).not.toMatch(/<f>|<f |t="str"|\u202e/);
    if (call.path.startsWith('/compliance')) continue;
    expect.soft(squeezed(content), name).toContain(squeezed(MARKUP));
  }
});
