import { dayOf, type CallReply, type inviteCalls, type WorkerDetail } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Share } from 'react-native';
import { Card, Note, Sheet, Text } from '@/components';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useInvite } from '../api';

interface InviteSheetProps {
  worker: WorkerDetail;
  onClose: () => void;
}

function share(message: string): void {
  Share.share({ message }).catch((error: Error) => {
    if (error.name !== 'AbortError') showToast(t('invites.cannotShare'), 'bad');
  });
}

export function InviteSheet({ worker, onClose }: InviteSheetProps): ReactElement {
  const { send, isSending, failure } = useInvite();
  const [byText, setByText] = useState(false);
  const [invite, setInvite] = useState<CallReply<typeof inviteCalls.invite>>();
  const frame = { title: t('invites.invite'), subtitle: worker.name, onClose };

  async function make(isTexted: boolean): Promise<void> {
    setByText(isTexted);
    setInvite((await send({ id: worker.id, send: isTexted })).data);
  }
  const making = (
    isTexted: boolean,
  ): { busy: boolean; disabled: boolean; onPress: () => void } => ({
    busy: isSending && byText === isTexted,
    disabled: isSending,
    onPress: () => void make(isTexted),
  });

  return invite ? (
    <Sheet
      {...frame}
      secondAction={{ label: t('common.done'), onPress: onClose }}
      action={{
        icon: 'share-outline',
        label: t('common.share'),
        onPress: () => share(invite.message),
      }}
    >
      <Card tone="brand">
        <Text variant="hero" ink="brand" align="center" selectable>
          {invite.code}
        </Text>
      </Card>
      {byText && worker.phone && (
        <Note
          tone="good"
          icon="checkmark-circle"
          message={t('invites.sentTo', { phone: worker.phone })}
        />
      )}
      <Text ink="second">{t('invites.shownOnce', { day: dayOf(invite.expiresAt) })}</Text>
    </Sheet>
  ) : (
    <Sheet
      {...frame}
      error={failure?.message}
      secondAction={worker.phone ? { label: t('invites.sendByText'), ...making(true) } : undefined}
      action={{ label: t('invites.makeCode'), ...making(false) }}
    >
      <Text ink="second">{t('invites.newCodeMessage')}</Text>
    </Sheet>
  );
}
