import { addressCall, hasBody, type Call } from '@housing/domain';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { language } from '@/i18n';
import { toFailure, type Outcome } from './failure';
import { toFormPart } from './files';
import type { PickedFile } from './fileTypes';
import { followServerTime } from './serverClock';
import { createSignal } from './signal';
import { sessionToken } from './token';

const TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 120_000;

/** The app has no cookies, and a browser's every request would first wait on a search for one. */
const client = axios.create({ withXSRFToken: false });

/** Empty on the web, where the server that gave the page also gives the API. */
export function apiAddress(): string {
  return (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');
}

/** Whether the server answered the last time it was tried. */
export const isReachable = createSignal(true);

export function authorization(): Record<string, string> {
  const token = sessionToken.get();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function filledIn(fields: Record<string, unknown>): [string, unknown][] {
  return Object.entries(fields).filter(([, value]) => (value ?? '') !== '');
}

/** The path and query of a call without a body. Blank filters are left out. */
export function urlOf(call: Call, input?: object): string {
  const { url, fields } = addressCall(call, input);
  const params = Object.fromEntries(filledIn(fields));
  return axios.getUri({ url, params, paramsSerializer: { indexes: null } });
}

function toFormData({ file, ...fields }: Record<string, unknown>): FormData {
  const form = new FormData();
  for (const [name, value] of filledIn(fields)) {
    form.append(name, typeof value === 'object' ? JSON.stringify(value) : String(value));
  }
  if (file) form.append('file', toFormPart(file as PickedFile), (file as PickedFile).name);
  return form;
}

export function requestFor(call: Call, input?: object): AxiosRequestConfig {
  const { url, fields } = addressCall(call, input);
  return {
    method: call.method,
    url: hasBody(call) ? url : urlOf(call, input),
    ...(hasBody(call) && { data: call.upload ? toFormData(fields) : fields }),
    ...(call.reply === 'file' && { responseType: 'arraybuffer' }),
    ...((call.upload || call.reply === 'file') && { timeout: FILE_TIMEOUT_MS }),
  };
}

function noteReply(reply: AxiosResponse | undefined): void {
  const serverTime: unknown = reply?.headers['x-server-time'];
  if (typeof serverTime === 'string') followServerTime(serverTime);
  isReachable.set(reply !== undefined);
}

/** `version` changes whenever the reply to a read does. */
export type Answer = Outcome<unknown> & { version?: string };

export async function request({ timeout, ...config }: AxiosRequestConfig): Promise<Answer> {
  // Not the request's own timeout, which Android reports as a lost connection.
  const signal = AbortSignal.timeout(timeout ?? TIMEOUT_MS);
  const headers = { ...config.headers, ...authorization(), 'Accept-Language': language };
  try {
    const reply = await client.request({ ...config, baseURL: apiAddress(), headers, signal });
    noteReply(reply);
    return { data: reply.data, version: reply.headers.etag };
  } catch (error) {
    const failure = toFailure(error);
    if (axios.isAxiosError(error) && failure.kind !== 'timedOut') noteReply(error.response);
    return { failure };
  }
}
