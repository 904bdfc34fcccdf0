import { useState, type ReactElement } from 'react';
import type { FormStatus } from '@/hooks';
import { t } from '@/i18n';
import { Button, type ButtonProps } from '../Button';
import { ErrorStrip } from '../Feedback';
import { Row } from '../Layout';
import { Text } from '../Text';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

interface SheetProps extends SheetFrameProps {
  /** Leave it out for a sheet that is rendered only while open. */
  open?: boolean;
  /** The pinned main button. Its label says what will happen. */
  action?: ButtonProps;
  /** Beside it, in place of Cancel. */
  secondAction?: ButtonProps;
  /** Shown above the buttons. */
  error?: string;
  /** Shows the form's failure, and asks before closing it changed. */
  form?: FormStatus;
}

export function Sheet({ open = true, ...sheet }: SheetProps): ReactElement | null {
  return open ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({
  action,
  secondAction,
  form,
  error = form?.message,
  onClose,
  footer,
  ...frame
}: SheetProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => (form?.isChanged && !form.isSaved() ? setIsAsking(true) : onClose());
  const second = secondAction ?? { label: t('common.cancel'), onPress: close };
  const pinned = (action || footer || error) && (
    <>
      <ErrorStrip message={error} />
      {footer}
      {action && (
        <Row gap="md" align={action.blockedBecause ? 'flex-start' : 'stretch'}>
          <Button kind="secondary" grow {...second} />
          <Button grow busy={form?.isSaving} {...action} />
        </Row>
      )}
    </>
  );
  return (
    <>
      <SheetFrame {...frame} onClose={close} canDragAway={!form?.isChanged} footer={pinned} />
      <DiscardQuestion open={isAsking} onKeep={() => setIsAsking(false)} onDiscard={onClose} />
    </>
  );
}

interface DiscardQuestionProps {
  open: boolean;
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardQuestion({ open, onKeep, onDiscard }: DiscardQuestionProps): ReactElement {
  return (
    <Sheet
      open={open}
      title={t('common.discardTitle')}
      onClose={onKeep}
      secondAction={{ label: t('common.keepEditing'), onPress: onKeep }}
      action={{ kind: 'danger', label: t('common.discard'), onPress: onDiscard }}
    >
      <Text ink="second">{t('common.discardMessage')}</Text>
    </Sheet>
  );
}
