import { addressSchema, isolateCode, type Id } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import {
  Button,
  ConfirmSheet,
  IconButton,
  ListCard,
  QueryView,
  Screen,
  Section,
  Sheet,
} from '@/components';
import { useCallForm, useUser } from '@/hooks';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';
import {
  useColleagues,
  useInviteColleague,
  useRemoveColleague,
  useWithdrawInvitation,
} from '../api';
import { AddressField, addressText } from '../components/AddressField';

function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useCallForm({
    schema: addressSchema,
    defaults: { phone: '' },
    send: useInviteColleague().send,
    onSaved: () => {
      onClose();
      showToast(t('accounts.invitationSent'));
    },
  });
  return (
    <Sheet
      title={t('accounts.invite')}
      subtitle={t('accounts.inviteSubtitle')}
      form={form}
      onClose={onClose}
      action={{ label: t('accounts.sendInvitation'), onPress: form.submit }}
    >
      <AddressField form={form} hint={t('accounts.inviteHint')} />
    </Sheet>
  );
}

function Invitation({ id, address }: { id: Id; address: string }): ReactElement {
  const withdraw = useWithdrawInvitation();
  return (
    <ListCard
      icon="mail"
      tone="caution"
      title={isolateCode(address)}
      subtitle={t('accounts.notAccepted')}
      trailing={
        <IconButton
          icon="close"
          kind="secondary"
          label={t('accounts.withdraw', { address })}
          busy={withdraw.isSending}
          onPress={() => withdraw.run({ id })}
        />
      }
    />
  );
}

function RemoveColleague({ id, name }: { id: Id; name: string }): ReactElement {
  const remove = useRemoveColleague();
  const [isAsking, setIsAsking] = useState(false);
  const title = t('accounts.removeColleague', { name });
  return (
    <>
      <IconButton
        icon="person-remove-outline"
        kind="secondary"
        label={title}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        open={isAsking}
        danger
        title={title}
        message={t('accounts.removeMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={() => remove.send({ id })}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

export function ColleaguesScreen(): ReactElement {
  const user = useUser();
  const colleagues = useColleagues();
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Screen
      title={t('menu.Colleagues')}
      subtitle={user.companyName ?? undefined}
      onRefresh={colleagues.refetch}
      footer={
        <Button
          icon="person-add"
          label={t('accounts.invite')}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <QueryView query={colleagues}>
        {({ items, invitations }) => (
          <>
            <Section title={t('accounts.managers')}>
              {items.map((manager) => (
                <ListCard
                  key={manager.id}
                  initial={manager.name}
                  title={manager.name}
                  subtitle={addressText(manager)}
                  {...(manager.id === user.id
                    ? { pill: { tone: 'brand', label: t('accounts.you') } }
                    : { trailing: <RemoveColleague {...manager} /> })}
                />
              ))}
            </Section>
            {invitations.length > 0 && (
              <Section title={t('accounts.invitations')}>
                {invitations.map((invitation) => (
                  <Invitation key={invitation.id} {...invitation} />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryView>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
