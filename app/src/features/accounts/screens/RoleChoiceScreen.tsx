import { accountCalls, type Id, type User } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Note, QueryView, Screen, Sheet, Shortcut, TextField } from '@/components';
import { useCallForm, useUser } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { Outcome } from '@/services/failure';
import { signOut, useAppDispatch, userKnown } from '@/store';
import { useAcceptInvitation, useMyInvitations, useOnboardOwner } from '../api';
import { addressText } from '../components/AddressField';

interface NameSheetProps {
  title: string;
  send: (values: { name: string }) => Promise<Outcome<User>>;
  onClose: () => void;
}

function NameSheet({ title, send, onClose }: NameSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useCallForm({
    schema: accountCalls.onboardOwner.input,
    defaults: { name: '' },
    send,
    onSaved: (user) => dispatch(userKnown(user)),
  });
  return (
    <Sheet
      title={title}
      form={form}
      onClose={onClose}
      action={{ label: t('common.continue'), onPress: form.submit }}
    >
      <TextField
        form={form}
        name="name"
        kind="name"
        label={t('accounts.yourName')}
        autoComplete="name"
        submits
      />
    </Sheet>
  );
}

export function RoleChoiceScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const onboardOwner = useOnboardOwner();
  const accept = useAcceptInvitation();
  const [asking, setAsking] = useState<Omit<NameSheetProps, 'onClose'>>();
  const join = (id: Id, title: string): void =>
    setAsking({ title, send: ({ name }) => accept.send({ id, name }) });
  return (
    <Screen
      title={t('accounts.roleTitle')}
      subtitle={addressText(useUser())}
      actions={[
        {
          icon: 'person-circle-outline',
          label: t('menu.Profile'),
          onPress: () => go.to('Account'),
        },
      ]}
    >
      <QueryView query={useMyInvitations()} loading={null}>
        {({ items }) =>
          items.map(({ id, companyName }) => {
            const title = t('accounts.join', { company: companyName });
            return (
              <Shortcut
                key={id}
                icon="mail-open"
                tone="good"
                title={title}
                hint={t('accounts.joinHint')}
                onPress={() => join(id, title)}
              />
            );
          })
        }
      </QueryView>
      <Shortcut
        icon="business"
        title={t('accounts.asCompany')}
        hint={t('accounts.asCompanyHint')}
        onPress={() => go.to('CompanyOnboarding')}
      />
      <Shortcut
        icon="key"
        tone="violet"
        title={t('accounts.asOwner')}
        hint={t('accounts.asOwnerHint')}
        onPress={() => setAsking({ title: t('accounts.asOwner'), send: onboardOwner.send })}
      />
      <Note
        tone="neutral"
        message={t('accounts.workersUseCodes')}
        action={{
          kind: 'outline',
          label: t('accounts.signOut'),
          onPress: () => void dispatch(signOut()),
        }}
      />
      {asking && <NameSheet {...asking} onClose={() => setAsking(undefined)} />}
    </Screen>
  );
}
