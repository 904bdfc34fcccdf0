import { isolateName, type ContractDetail } from '@housing/domain';
import type { ReactElement } from 'react';
import { Card, Column, Icon, QueryView, Row, Screen, Section, Text } from '@/components';
import { PriceLines } from '@/features/properties/components/PriceLines';
import { format, t } from '@/i18n';
import type { ScreenProps } from '@/navigation/params';
import { useContract } from '../api';
import { ContractActions } from '../components/ContractActions';
import { ContractLinks } from '../components/ContractLinks';
import { ContractSummary } from '../components/ContractSummary';
import { periodText } from '../components/contractTexts';

function Periods({ periods }: Pick<ContractDetail, 'periods'>): ReactElement {
  return (
    <Section title={t('contracts.price')}>
      {periods.map((period) => (
        <Column key={period.startDate} gap="xs">
          <Text variant="label" ink="second">
            {periodText(period.startDate, period.endDate)}
          </Text>
          <Card rows>
            <PriceLines price={period} bedCount={period.bedCount} />
          </Card>
        </Column>
      ))}
    </Section>
  );
}

function History({ history }: Pick<ContractDetail, 'history'>): ReactElement {
  return (
    <Section title={t('contracts.history')}>
      <Card>
        {history.map(({ id, text, at, actorName }, index) => (
          <Row key={id} gap="md">
            <Icon name="ellipse" size={10} ink={index === 0 ? 'brand' : 'third'} />
            <Column gap="none" grow>
              <Text variant="label">{text}</Text>
              <Text variant="caption">
                {format.instant(at)}
                {actorName && ` · ${isolateName(actorName)}`}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function ContractScreen({ route: { params } }: ScreenProps<'Contract'>): ReactElement {
  const query = useContract(params, { pollSeconds: 30 });
  return (
    <Screen title={t('contracts.numbered', params)} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(contract) => (
          <>
            <ContractSummary contract={contract} />
            <ContractActions contract={contract} />
            <ContractLinks contract={contract} />
            <Periods periods={contract.periods} />
            <History history={contract.history} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
