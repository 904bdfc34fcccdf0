import { sampleAccountSchema, type SampleAccount } from '@housing/domain';
import type { ReactElement } from 'react';
import { ActionRow, Card, Rows, Section, type IconName } from '@/components';
import { t } from '@/i18n';
import { startSession, useAppDispatch } from '@/store';
import type { Tone } from '@/theme';
import { useHealth, useSampleSignIn } from '../api';

const looks: Record<SampleAccount, { icon: IconName; tone: Tone }> = {
  'company-small': { icon: 'storefront', tone: 'pink' },
  'company-large': { icon: 'business', tone: 'brand' },
  'company-new': { icon: 'sparkles', tone: 'violet' },
  worker: { icon: 'person', tone: 'good' },
  owner: { icon: 'key', tone: 'caution' },
  staff: { icon: 'speedometer', tone: 'indigo' },
};

function SampleAccountRow({ account }: { account: SampleAccount }): ReactElement {
  const dispatch = useAppDispatch();
  const signIn = useSampleSignIn();
  const enter = async (): Promise<void> => {
    const session = await signIn.run({ account });
    if (session) await dispatch(startSession(session));
  };
  return (
    <ActionRow
      {...looks[account]}
      title={t(`accounts.sample.${account}`)}
      hint={t(`accounts.sampleHint.${account}`)}
      busy={signIn.isSending}
      onPress={enter}
    />
  );
}

export function SampleAccounts(): ReactElement | null {
  if (!useHealth().data?.sampleData) return null;
  return (
    <Section title={t('accounts.samples')}>
      <Card rows>
        <Rows>
          {sampleAccountSchema.options.map((account) => (
            <SampleAccountRow key={account} account={account} />
          ))}
        </Rows>
      </Card>
    </Section>
  );
}
