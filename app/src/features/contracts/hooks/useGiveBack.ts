import type { CallInput, contractCalls, GiveBackEffect } from '@housing/domain';
import type { ButtonProps } from '@/components';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';
import type { Query } from '@/store';
import { useGiveBackCall } from '../api';
import { useDryRun } from './useDryRun';

type Beds = Omit<CallInput<typeof contractCalls.giveBack>, 'dryRun'>;

interface GiveBack {
  preview: Query<GiveBackEffect>;
  /** Waits for the preview, so that nothing is given back unseen. */
  button: ButtonProps;
  error: string | undefined;
}

/** `beds` is null while none are chosen. */
export function useGiveBack(beds: Beds | null, onDone: () => void): GiveBack {
  const preview = useDryRun(useGiveBackCall(), beds);
  const { send, isSending, failure } = useGiveBackCall();

  async function confirm(): Promise<void> {
    const { data } = await send({ ...beds });
    if (!data) return;
    showToast(t('contracts.leaving', { count: data.bedCount, day: data.lastDay }));
    onDone();
  }

  return {
    preview,
    button: {
      label: t('contracts.giveBack'),
      busy: isSending,
      disabled: !preview.data,
      onPress: confirm,
    },
    error: failure?.message,
  };
}
