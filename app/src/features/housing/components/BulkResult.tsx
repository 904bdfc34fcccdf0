import type { Bulk, Id } from '@housing/domain';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { SkippedSheet } from '@/components';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';

/** A sheet that is rendered only while open, makes its own call and shows its own result. */
export interface SelectionSheetProps {
  workerIds: Id[];
  onClose: () => void;
  /** Called after `onClose`, once the result has been seen. */
  onDone?: () => void;
}

export interface BulkResultProps extends Omit<SelectionSheetProps, 'workerIds'> {
  title: string;
  /** Words what was done, given the head count as text. */
  summaryKey:
    | 'housing.filled'
    | 'housing.moved'
    | 'housing.released'
    | 'housing.markedLeft'
    | 'workers.crewSet';
  result: Bulk;
}

export function resultSheetOf({ title, summaryKey, result, onClose, onDone }: BulkResultProps): {
  title: string;
  summary?: string;
  skipped: Bulk['skipped'];
  onClose: () => void;
} {
  const count = result.done.length;
  return {
    title,
    summary: count > 0 ? t(summaryKey, { workers: t('common.workers', { count }) }) : undefined,
    skipped: result.skipped,
    onClose: () => {
      onClose();
      onDone?.();
    },
  };
}

/** A full success needs no tap, so it is a toast; a sheet says who was skipped and why. */
export function BulkResult(props: BulkResultProps): ReactElement | null {
  const sheet = resultSheetOf(props);
  const isComplete = sheet.skipped.length === 0;
  const finish = useEffectEvent(() => {
    if (sheet.summary) showToast(sheet.summary);
    sheet.onClose();
  });
  useEffect(() => {
    if (isComplete) finish();
  }, [isComplete]);
  return isComplete ? null : <SkippedSheet {...sheet} />;
}
