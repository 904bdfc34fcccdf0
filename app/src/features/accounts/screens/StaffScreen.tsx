import { staffCalls, type StaffMember } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import {
  ListCard,
  PagedList,
  Rows,
  Screen,
  Sheet,
  SwitchField,
  SwitchRow,
  TextField,
  type PillProps,
} from '@/components';
import { useCallForm } from '@/hooks';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';
import { refreshUser, useAppDispatch } from '@/store';
import { useAddStaff, useChangeStaff, useStaff } from '../api';
import { AddressField, addressText } from '../components/AddressField';

function AddStaffSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useCallForm({
    schema: staffCalls.add.input,
    defaults: { name: '', phone: '', isLead: false },
    send: useAddStaff().send,
    onSaved: ({ name }) => {
      onClose();
      showToast(t('accounts.canNowSignIn', { name }));
    },
  });
  return (
    <Sheet
      title={t('accounts.addStaff')}
      form={form}
      onClose={onClose}
      action={{ label: t('common.save'), onPress: form.submit }}
    >
      <TextField form={form} name="name" kind="name" label={t('accounts.name')} />
      <AddressField form={form} hint={t('accounts.staffAddressHint')} />
      <SwitchField
        form={form}
        name="isLead"
        label={t('accounts.role.lead')}
        hint={t('accounts.leadHint')}
      />
    </Sheet>
  );
}

function MemberSheet({
  member,
  onClose,
}: {
  member: StaffMember;
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const change = useChangeStaff();
  const [draft, setDraft] = useState(member);
  async function save(): Promise<void> {
    const { id, isLead, disabled } = draft;
    if ((await change.send({ id, isLead, disabled })).failure) return;
    onClose();
    // Leads may change their own rights.
    await dispatch(refreshUser());
  }
  return (
    <Sheet
      title={member.name}
      subtitle={addressText(member)}
      error={change.failure?.message}
      onClose={onClose}
      action={{ label: t('common.save'), busy: change.isSending, onPress: save }}
    >
      <Rows>
        <SwitchRow
          label={t('accounts.canSignIn')}
          hint={t('accounts.canSignInHint')}
          value={!draft.disabled}
          onChange={(enabled) => setDraft({ ...draft, disabled: !enabled })}
        />
        <SwitchRow
          label={t('accounts.role.lead')}
          hint={t('accounts.leadHint')}
          value={draft.isLead}
          onChange={(isLead) => setDraft({ ...draft, isLead })}
        />
      </Rows>
    </Sheet>
  );
}

function pillOf({ disabled, isLead }: StaffMember): PillProps | undefined {
  if (disabled) return { tone: 'neutral', label: t('accounts.disabled') };
  return isLead ? { tone: 'brand', label: t('accounts.role.lead') } : undefined;
}

export function StaffScreen(): ReactElement {
  const [opened, setOpened] = useState<StaffMember | 'new'>();
  const close = (): void => setOpened(undefined);
  const add = { label: t('accounts.addStaff'), onPress: () => setOpened('new') };
  return (
    <Screen list title={t('menu.Staff')} add={add}>
      <PagedList
        query={useStaff()}
        empty={{ icon: 'id-card-outline', title: t('accounts.noStaff'), action: add }}
        renderItem={(member) => (
          <ListCard
            initial={member.name}
            title={member.name}
            subtitle={addressText(member)}
            pill={pillOf(member)}
            onPress={() => setOpened(member)}
          />
        )}
      />
      {opened === 'new' ? (
        <AddStaffSheet onClose={close} />
      ) : (
        opened && <MemberSheet member={opened} onClose={close} />
      )}
    </Screen>
  );
}
