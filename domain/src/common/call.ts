import type { z } from 'zod';

/** A newcomer has proved an address but has not yet become a company manager or an owner. */
export type Role = 'newcomer' | 'company' | 'worker' | 'owner' | 'staff';

export const EVERY_ROLE = ['newcomer', 'company', 'worker', 'owner', 'staff'] as const;

/** One HTTP call, declared once for the server's routes, the OpenAPI page and the app. */
export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Every `:name` in it is a record's id. */
  path: string;
  summary: string;
  roles: 'public' | readonly Role[];
  /** Of staff, only leads may call it. */
  leadsOnly?: boolean;
  /** The query of a GET or DELETE; otherwise the JSON body, or the text fields of an upload. */
  input?: z.ZodType<object, object>;
  /** For a JSON body that may be larger than the usual megabyte. */
  maxBodyMegabytes?: number;
  /** The call is multipart, with one part named `file`. */
  upload?: { maxMegabytes: number };
  reply: z.ZodType | 'file';
}

export function call<const Declared extends Call>(declared: Declared): Declared {
  return declared;
}

type PathIdName<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | PathIdName<Tail>
    : Rest
  : never;

type PathIds<C extends Call> = Record<PathIdName<C['path']>, string>;

/** What a client sends: the path's ids and the input's fields in one object. */
export type CallInput<C extends Call> = PathIds<C> &
  (C extends { input: z.ZodType } ? z.input<C['input']> : unknown);

/** The same after checking, as the server's functions receive it. */
export type CheckedInput<C extends Call> = PathIds<C> &
  (C extends { input: z.ZodType } ? z.output<C['input']> : unknown);

export type CallReply<C extends Call> = C['reply'] extends z.ZodType ? z.output<C['reply']> : never;

export function hasBody({ method }: Call): boolean {
  return method !== 'GET' && method !== 'DELETE';
}

/** Puts the input's ids into the call's path, and gives back the fields that remain. */
export function addressCall(
  { path }: Call,
  input: object = {},
): { url: string; fields: Record<string, unknown> } {
  const fields = new Map<string, unknown>(Object.entries(input));
  const url = path.replace(/:(\w+)/g, (_, name: string) => {
    const id = encodeURIComponent(String(fields.get(name)));
    fields.delete(name);
    return id;
  });
  return { url, fields: Object.fromEntries(fields) };
}
