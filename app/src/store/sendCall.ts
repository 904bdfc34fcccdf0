import type { Call, CallInput, CallReply } from '@housing/domain';
import { nanoid } from '@reduxjs/toolkit';
import type { AxiosProgressEvent } from 'axios';
import { isAnswered, type Outcome } from '@/services/failure';
import type { PickedFile } from '@/services/fileTypes';
import { requestFor } from '@/services/http';
import { api, EVERYTHING, requestInSession } from './api';
import type { AppThunk } from './state';

export type SendInput<C extends Call> = CallInput<C> &
  (C extends { upload: object } ? { file: PickedFile } : unknown);
export type SendReply<C extends Call> = C['reply'] extends 'file' ? ArrayBuffer : CallReply<C>;

export interface SendOptions {
  /** For a write in the background, which must keep its key across restarts. */
  idempotencyKey?: string;
  /** False for a POST that only computes. GETs, downloads and dry runs are known not to. */
  changesData?: boolean;
  onProgress?: (fraction: number) => void;
}

/** The keys of the writes whose fate is unknown, so that sending one again cannot repeat it. */
const unansweredKeys = new Map<string, string>();

function isWrite(call: Call, input: { dryRun?: unknown }): boolean {
  return call.method !== 'GET' && call.reply !== 'file' && input.dryRun !== true;
}

/** Sends any call once, uncached, and refreshes the screens if it was a write. */
export function sendCall<C extends Call>(
  call: C,
  input: SendInput<C>,
  { idempotencyKey, changesData = isWrite(call, input), onProgress }: SendOptions = {},
): AppThunk<Promise<Outcome<SendReply<C>>>> {
  return async (dispatch, getState) => {
    const intent = JSON.stringify([getState().session.user?.id, call.method, call.path, input]);
    const key = idempotencyKey ?? unansweredKeys.get(intent) ?? nanoid();
    unansweredKeys.set(intent, key);

    const config = requestFor(call, input);
    if (call.method !== 'GET') config.headers = { ...config.headers, 'Idempotency-Key': key };
    const report = ({ progress = 0 }: AxiosProgressEvent): void => onProgress?.(progress);
    if (call.upload) config.onUploadProgress = report;

    const outcome = await requestInSession(config, dispatch);
    if (isAnswered(outcome.failure)) {
      unansweredKeys.delete(intent);
      // The user has moved on, so the same input again is a new wish, which a replay would ignore.
      if (changesData && !outcome.failure && !idempotencyKey) unansweredKeys.clear();
      // A refusal refreshes too: it often means that the screen was out of date.
      if (changesData) dispatch(api.util.invalidateTags(EVERYTHING));
    }
    return outcome as Outcome<SendReply<C>>;
  };
}
