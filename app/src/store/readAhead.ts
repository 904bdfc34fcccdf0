import type { Call, CallInput, CallReply } from '@housing/domain';
import { urlOf } from '@/services/http';
import { api } from './api';
import type { AppThunk } from './state';

/** Saves a reply on the device before any screen has asked for it. */
export function readAhead<C extends Call>(
  call: C,
  input: CallInput<C>,
): AppThunk<Promise<CallReply<C> | undefined>> {
  return async (dispatch) => {
    const read = { url: urlOf(call, input), keptOffline: true };
    const { data } = await dispatch(api.endpoints.read.initiate(read, { subscribe: false }));
    return data?.body as CallReply<C> | undefined;
  };
}
