import type { Call, CallReply, CheckedInput, Role } from '@housing/domain';
import { inTransaction, type Context, type PublicContext } from '../context';

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface Download {
  contentType: string;
  bytes: Uint8Array;
  /** Given, the browser saves the file under this name. */
  filename?: string;
  /** The content behind this address never changes, so the caller's device may keep it. */
  immutable?: boolean;
}

export type ContextOf<C extends Call> = C['roles'] extends readonly Role[]
  ? Context<C['roles'][number]>
  : PublicContext;

export type InputOf<C extends Call> = CheckedInput<C> &
  (C extends { upload: object } ? { file: UploadedFile } : unknown);

type Handler<C extends Call> = (
  context: ContextOf<C>,
  input: InputOf<C>,
) => Promise<C['reply'] extends 'file' ? Download : CallReply<C> | NoReply<C>>;

/** A call whose reply is empty may be served by a function that returns nothing. */
type NoReply<C extends Call> = string extends keyof CallReply<C> ? Awaited<Promise<void>> : never;

export interface Route {
  call: Call;
  handle: (context: PublicContext, input: unknown) => Promise<unknown>;
}

interface RouteOptions {
  /**
   * The function opens its own transaction, because it first does slow work (which must not hold
   * the connection) or because a refusal must keep what it counted.
   */
  ownTransaction?: boolean;
}

/** Serves a call with one function. Anything but a GET runs as one transaction. */
export function route<C extends Call>(
  call: C,
  handler: NoInfer<Handler<C>>,
  { ownTransaction = false }: RouteOptions = {},
): Route {
  // The HTTP layer has checked the role and the input against `call` before this runs.
  const handle = handler as Route['handle'];
  if (call.method === 'GET' || ownTransaction) return { call, handle };
  return { call, handle: (context, input) => inTransaction(context, (it) => handle(it, input)) };
}
