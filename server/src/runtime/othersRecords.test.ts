import { contractCalls, idSchema, ratingCalls, unitCalls, type Call } from '@housing/domain';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { textOfReply } from '../testing/downloads';
import {
  everyAttempt,
  fieldsOf,
  passesSchema,
  pathIdsOf,
  type Attempt,
} from '../testing/routeTable/attempts';
import { buildScene, type Party, type Scene } from '../testing/routeTable/scene';
import { validInputs, type Input } from '../testing/routeTable/validCalls';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();

const ID_PATTERN = JSON.stringify(z.toJSONSchema(idSchema).pattern);
/** Put before an id, it makes one that no record has. */
const NOBODYS = '987654321';
/** New invite codes and their hashes. */
const RANDOM = /\b[A-Z2-9]{8}\b|"code_hash":"[^"]+"/g;

/** Every company may see and book a listed property, so for these an unlisted one is tried. */
const OPEN_TO_COMPANIES: Call[] = [
  unitCalls.show,
  unitCalls.photo,
  ratingCalls.list,
  contractCalls.quote,
  contractCalls.book,
];

function idFieldsOf(call: Call): string[] {
  const fields = Object.entries(fieldsOf(call));
  const ids = fields.filter(([, schema]) => JSON.stringify(schema).includes(ID_PATTERN));
  return [...pathIdsOf(call), ...ids.map(([name]) => name)];
}

function othersOf({ ours, neighbours, strangers }: Scene, { call, role }: Attempt): Party[] {
  if (role === 'company' && OPEN_TO_COMPANIES.includes(call)) {
    const unlisted = (id: string) => ({ propertyId: id, annexId: id });
    return [strangers.draftId, strangers.inReviewId].map((id) => ({
      ...strangers,
      ...unlisted(id),
      unitPhotoId: strangers.draftPhotoId,
    }));
  }
  if (role === 'owner') return [strangers];
  if (role !== 'worker') return [neighbours, strangers];
  const managers = { ...ours, workerReports: ours.companyReports };
  return [neighbours, strangers, { ...ours, ...ours.roommate }, managers];
}

/** A party's value for each of the call's id fields, the optional ones included. */
function idsOf(party: Party, { call, role, variant }: Attempt): Input {
  const inputs = validInputs(call, party, role);
  const known = Object.assign({ ...party, after: party.noticeId }, ...inputs, inputs[variant]);
  return Object.fromEntries(idFieldsOf(call).map((field) => [field, known[field]]));
}

/** Someone else's ids: one field at a time, added to a list of one's own, and all together. */
function intrusions(scene: Scene, attempt: Attempt, prefix = ''): Input[] {
  const { call, input } = attempt;
  const own = idsOf(scene.ours, attempt);
  const disguise = (id: unknown): unknown => (Array.isArray(id) ? id.map(disguise) : prefix + id);
  const changes = othersOf(scene, attempt).flatMap((party) => {
    const theirs = Object.entries(idsOf(party, attempt))
      .filter(([field, id]) => String(id) !== String(own[field]))
      .map(([field, id]) => [field, disguise(id)] as const);
    const given = theirs.filter(([field]) => field in input);
    const lists = given.filter(([, id]) => Array.isArray(id));
    return [
      ...theirs.map(([field, id]) => ({ [field]: id })),
      ...lists.map(([field, ids]) => ({ [field]: [input[field], ids].flat() })),
      ...(given.length > 1 ? [Object.fromEntries(given)] : []),
    ];
  });
  return changes.filter((change) => passesSchema(call, { ...input, ...change }));
}

async function outcomeOf(scene: Scene, { call, input, send }: Attempt, change?: Input) {
  const reply = await send({ ...input, ...change });
  const text = await textOfReply(reply);
  const written = call.method === 'GET' ? [] : Object.entries(await scene.rewind());
  return [reply.status, text, ...written].join('\n').replaceAll(NOBODYS, '').replace(RANDOM, '');
}

it("treats another's id, in any path, body or filter, exactly as one that does not exist", async () => {
  const scene = await buildScene(server);
  const due = new Set<string>();
  const tried = new Set<string>();
  for (const attempt of everyAttempt(server, scene).filter(({ role }) => role !== 'staff')) {
    const { name, call } = attempt;
    const unknown = intrusions(scene, attempt, NOBODYS);
    for (const field of idFieldsOf(call)) due.add(`${name}: ${field}`);
    for (const [index, theirs] of intrusions(scene, attempt).entries()) {
      for (const field of Object.keys(theirs)) tried.add(`${name}: ${field}`);
      expect
        .soft(await outcomeOf(scene, attempt, theirs), `${name} with ${JSON.stringify(theirs)}`)
        .toEqual(await outcomeOf(scene, attempt, unknown[index]));
    }
  }
  expect(due.size).toBeGreaterThan(80);
  // A new id field fails here until the scene has someone else's record for it.
  expect(tried).toEqual(due);
});
