import { languageSchema } from '@housing/domain';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Card, Chips, Column, Initial, Screen, Section, StatusPill, Text } from '@/components';
import { DeleteAccountButton } from '@/features/deletion/components/DeleteAccountButton';
import { useUser } from '@/hooks';
import { language, t } from '@/i18n';
import { addressText } from '../components/AddressField';
import { NoticePreferences } from '../components/NoticePreferences';
import { SignOutButton } from '../components/SignOutButton';
import { LANGUAGE_NAMES, useLanguageSwitch } from '../components/useLanguageSwitch';

function Identity(): ReactElement {
  const user = useUser();
  const hasAddress = Boolean(user.phone ?? user.email);
  return (
    <Card>
      <Column align="center" gap="sm">
        {user.name !== '' && <Initial name={user.name} size={76} />}
        <Column gap="none">
          {[user.name, user.companyName].map((line, index) =>
            line ? (
              <Text key={index} variant={index === 0 ? 'title' : 'body'} align="center">
                {line}
              </Text>
            ) : null,
          )}
          {hasAddress && (
            <Text variant="detail" align="center">
              {addressText(user)}
            </Text>
          )}
        </Column>
        <StatusPill tone="brand" label={t(`accounts.role.${user.isLead ? 'lead' : user.role}`)} />
      </Column>
    </Card>
  );
}

export function ProfileScreen(): ReactElement {
  const languages = languageSchema.options.map((value) => ({
    value,
    label: LANGUAGE_NAMES[value],
  }));
  return (
    <Screen title={t('menu.Profile')}>
      <Identity />
      <Section title={t('accounts.language')}>
        <Chips
          label={t('accounts.language')}
          options={languages}
          value={language}
          onChange={useLanguageSwitch()}
        />
      </Section>
      <NoticePreferences />
      <SignOutButton />
      <DeleteAccountButton />
      <Text variant="caption" align="center">
        {t('accounts.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
