import { useState, type ReactElement, type ReactNode } from 'react';
import type { Outcome } from '@/services/failure';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps<Reply> {
  open?: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** In place of "Cancel", where that could be read as a yes. */
  declineLabel?: string;
  danger?: boolean;
  /** Usually a mutation's `send`. A failure stays in the sheet; success closes it. */
  onConfirm: () => Promise<Outcome<Reply>>;
  onDone?: (reply: Reply) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet<Reply>({
  open = true,
  ...question
}: ConfirmSheetProps<Reply>): ReactElement | null {
  return open ? <Question {...question} /> : null;
}

function Question<Reply>(props: ConfirmSheetProps<Reply>): ReactElement {
  const { title, message, confirmLabel, danger, onConfirm, onDone, onClose, children } = props;
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string>();
  const confirm = async (): Promise<void> => {
    setIsBusy(true);
    const outcome = await onConfirm().finally(() => setIsBusy(false));
    if (outcome.failure) return setError(outcome.failure.message);
    onClose();
    onDone?.(outcome.data);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      error={error}
      secondAction={
        props.declineLabel ? { label: props.declineLabel, onPress: onClose } : undefined
      }
      action={{
        label: confirmLabel,
        kind: danger ? 'danger' : 'primary',
        busy: isBusy,
        onPress: confirm,
      }}
    >
      <Text ink="second">{message}</Text>
      {children}
    </Sheet>
  );
}
