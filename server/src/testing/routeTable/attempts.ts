import { accountCalls, colleagueCalls, type Call, type Role } from '@housing/domain';
import { z } from 'zod';
import type { CallOptions } from '../client';
import type { TestServer } from '../testServer';
import type { Scene } from './scene';
import { withFile } from './uploads';
import { validInputs, type Input } from './validCalls';

/** One way in which one of the scene's own users may rightly call a route. */
export interface Attempt {
  name: string;
  call: Call;
  role: Role | 'public';
  input: Input;
  /** Its place among the call's valid inputs. */
  variant: number;
  send: (input: Input, options?: CallOptions) => Promise<Response>;
}

export type Field = z.core.JSONSchema.JSONSchema;

export function nameOf({ method, path }: Call): string {
  return `${method} ${path}`;
}

/** The fields that a call declares, as JSON Schema. */
export function fieldsOf({ input = z.object({}) }: Call): Record<string, Field> {
  const { properties } = z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' });
  return (properties ?? {}) as Record<string, Field>;
}

export function pathIdsOf({ path }: Call): string[] {
  return path.match(/(?<=:)\w+/g) ?? [];
}

export function passesSchema({ input: schema }: Call, input: Input): boolean {
  return schema?.safeParse(input).success ?? true;
}

/** These admit the role that they give, but only to replay the request that gave it. */
const FOR_NEWCOMERS: Call[] = [
  accountCalls.onboardCompany,
  accountCalls.onboardOwner,
  colleagueCalls.acceptInvitation,
];

function callersOf(call: Call): readonly Attempt['role'][] {
  if (FOR_NEWCOMERS.includes(call)) return ['newcomer'];
  return call.roles === 'public' ? ['public'] : call.roles;
}

/** Every route that the server has, as each role that it admits. */
export function everyAttempt({ routes }: TestServer, scene: Scene): Attempt[] {
  return routes.flatMap(({ call }) =>
    callersOf(call).flatMap((role) =>
      validInputs(call, scene.ours, role).map((input, variant) => ({
        name: `${nameOf(call)} as ${role}`,
        call,
        role,
        input,
        variant,
        send: async (sent, options) =>
          scene.clientOf(role).send(call, sent, { ...(await withFile(call)), ...options }),
      })),
    ),
  );
}
