import type { Call } from '@housing/domain';
import { useCallback, useState } from 'react';
import type { Failure, Outcome } from '@/services/failure';
import type { FileAction } from '@/services/fileTypes';
import { openFile } from '@/services/openFile';
import { showToast } from '@/services/toast';
import { sendCall, type SendInput, type SendOptions, type SendReply } from './sendCall';
import { useAppDispatch } from './state';

export interface Mutation<Input, Reply> {
  /** For callers that show the failure themselves. */
  send: (input: Input) => Promise<Outcome<Reply>>;
  /** Shows a failure in a toast, and then gives undefined. */
  run: (input: Input) => Promise<Reply | undefined>;
  isSending: boolean;
  /** Of the last try. */
  failure: Failure | undefined;
  /** How much of an upload has gone, from 0 to 1. */
  progress: number;
}

export function defineMutation<C extends Call>(
  call: C,
  { changesData }: Pick<SendOptions, 'changesData'> = {},
): () => Mutation<SendInput<C>, SendReply<C>> {
  return function useMutation() {
    const dispatch = useAppDispatch();
    const [underWay, setUnderWay] = useState(0);
    const [failure, setFailure] = useState<Failure>();
    const [progress, setProgress] = useState(0);

    const send = useCallback(
      async (input: SendInput<C>) => {
        setUnderWay((count) => count + 1);
        setFailure(undefined);
        setProgress(0);
        const outcome = await dispatch(
          sendCall(call, input, { changesData, onProgress: setProgress }),
        ).finally(() => setUnderWay((count) => count - 1));
        setFailure(outcome.failure);
        return outcome;
      },
      [dispatch],
    );
    const run = useCallback(
      async (input: SendInput<C>) => {
        const outcome = await send(input);
        if (outcome.failure) showToast(outcome.failure.message, 'bad');
        return outcome.data;
      },
      [send],
    );
    return { send, run, isSending: underWay > 0, failure, progress };
  };
}

interface Download<Input> {
  /** `name` includes the extension. On the web, sharing saves the file. */
  open: (input: Input, name: string, action?: FileAction) => Promise<void>;
  isFetching: boolean;
}

export function defineDownload<C extends Call & { reply: 'file' }>(
  call: C,
): () => Download<SendInput<C>> {
  const useFile = defineMutation(call);
  return function useDownload() {
    const { run, isSending } = useFile();
    return {
      isFetching: isSending,
      open: async (input, name, action = 'share') => {
        const bytes = (await run(input)) as ArrayBuffer | undefined;
        if (bytes) await openFile({ name, bytes }, action);
      },
    };
  };
}
