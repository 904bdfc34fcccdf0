import type { User } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Card, Rows, Section, SwitchRow } from '@/components';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import { useAppDispatch, userKnown } from '@/store';
import { useChangePreferences } from '../api';

type Preference = keyof Pick<User, 'pushEnabled' | 'messagesEnabled'>;

function PreferenceSwitch({ name }: { name: Preference }): ReactElement {
  const dispatch = useAppDispatch();
  const saved = useUser()[name];
  const change = useChangePreferences();
  const [wanted, setWanted] = useState(saved);
  const save = async (value: boolean): Promise<void> => {
    setWanted(value);
    const user = await change.run({ [name]: value });
    if (user) dispatch(userKnown(user));
  };
  return (
    <SwitchRow
      label={t(`accounts.${name}`)}
      hint={t(`accounts.${name}Hint`)}
      value={change.isSending ? wanted : saved}
      disabled={change.isSending}
      onChange={save}
    />
  );
}

export function NoticePreferences(): ReactElement {
  const { phone, email } = useUser();
  return (
    <Section title={t('menu.Notices')}>
      <Card rows>
        <Rows>
          <PreferenceSwitch name="pushEnabled" />
          {Boolean(phone ?? email) && <PreferenceSwitch name="messagesEnabled" />}
        </Rows>
      </Card>
    </Section>
  );
}
