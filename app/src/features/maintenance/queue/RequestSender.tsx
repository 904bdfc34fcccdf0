import { requestCalls, type Id } from '@housing/domain';
import { useContext, useEffect, useRef, useState } from 'react';
import { useIsOnline } from '@/hooks';
import { t } from '@/i18n';
import type { Failure } from '@/services/failure';
import { showToast } from '@/services/toast';
import {
  FlushStoreContext,
  sendCall,
  useAppDispatch,
  useAppSelector,
  type AppThunk,
} from '@/store';
import { discardPhoto, shelvedPhoto } from './photoShelf';
import { unsentChanged, type UnsentRequest } from './unsentRequests';

const RETRY_MS = 10_000;
const TOO_MANY = 429;

/** Gives false when the same step should be tried again later. */
type Step = AppThunk<Promise<boolean>>;

function noteFailure(key: string, failure: Failure): Step {
  return async (dispatch) => {
    const isFinal = failure.kind === 'refused' && failure.status !== TOO_MANY;
    if (isFinal) dispatch(unsentChanged({ key, refusal: failure.message }));
    return isFinal;
  };
}

function sendText({ key, input }: UnsentRequest): Step {
  return async (dispatch) => {
    const sent = await dispatch(sendCall(requestCalls.create, input, { idempotencyKey: key }));
    if (sent.failure) return dispatch(noteFailure(key, sent.failure));
    dispatch(unsentChanged({ key, requestId: sent.data.id }));
    showToast(t('newRequest.sent'));
    return true;
  };
}

function sendPhoto({ key, photos: [photo, ...rest] }: UnsentRequest, id: Id): Step {
  return async (dispatch) => {
    // A photo is off the shelf only once the server has it, even if a restart forgot as much.
    const file = photo && (await shelvedPhoto(photo.name));
    if (file) {
      const input = { id, position: photo.position, file };
      const idempotencyKey = `${key}-${photo.position}`;
      const { failure } = await dispatch(
        sendCall(requestCalls.addPhoto, input, { idempotencyKey }),
      );
      if (failure) return dispatch(noteFailure(key, failure));
      await discardPhoto(photo.name);
    }
    dispatch(unsentChanged({ key, photos: rest }));
    return true;
  };
}

/** Every text goes before any photo, so that a weak signal delays no report. */
function nextToSend(items: UnsentRequest[]): UnsentRequest | undefined {
  const waiting = items.filter(({ refusal }) => !refusal);
  return waiting.find(({ requestId }) => !requestId) ?? waiting[0];
}

/** Empties the queue, one call at a time, whenever the server can be reached. */
export function RequestSender(): null {
  const dispatch = useAppDispatch();
  const flush = useContext(FlushStoreContext);
  const isOnline = useIsOnline();
  const next = useAppSelector(({ unsentRequests }) => nextToSend(unsentRequests.items));
  const isSending = useRef(false);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [round, setRound] = useState(0);

  useEffect(() => () => clearTimeout(retry.current), []);
  useEffect(() => {
    if (!next || !isOnline || isSending.current) return;
    isSending.current = true;
    clearTimeout(retry.current);
    void flush()
      .then(() => dispatch(next.requestId ? sendPhoto(next, next.requestId) : sendText(next)))
      .catch(() => false)
      .then((hasMovedOn) => {
        isSending.current = false;
        retry.current = setTimeout(() => setRound(round + 1), hasMovedOn ? 0 : RETRY_MS);
      });
  }, [next, isOnline, round, dispatch, flush]);
  return null;
}
