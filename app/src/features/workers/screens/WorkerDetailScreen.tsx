import { dayOf, type WorkerDetail } from '@housing/domain';
import type { ReactElement } from 'react';
import {
  Card,
  Column,
  FactRow,
  Initial,
  ListCard,
  QueryView,
  Rows,
  Screen,
  Section,
  StatusPill,
  Text,
} from '@/components';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { useWorker } from '../api';
import { WorkerActions } from '../components/WorkerActions';
import { fieldText, placeText, statusPill } from '../components/workerTexts';

const FACTS = [
  ['idNumber', 'id-card-outline'],
  ['nationality', 'flag-outline'],
  ['gender', 'person-outline'],
  ['phone', 'call-outline'],
  ['crew', 'people-outline'],
] as const;

function Identity({ worker }: { worker: WorkerDetail }): ReactElement {
  const { name, bed, status } = worker;
  return (
    <Column align="center" gap="sm">
      <Initial name={name} size={72} />
      <Text variant="title" align="center">
        {name}
      </Text>
      <Column>
        <StatusPill {...statusPill(status)} />
      </Column>
      {bed && (
        <Column gap="none">
          <Text variant="strong" ink="brand" align="center">
            {placeText(bed)}
          </Text>
          <Text variant="detail" align="center">
            {bed.propertyName}
          </Text>
        </Column>
      )}
    </Column>
  );
}

function BedHistory({ history }: Pick<WorkerDetail, 'history'>): ReactElement {
  return (
    <Section title={t('workers.history')}>
      {history.length === 0 && <Text ink="second">{t('workers.noHistory')}</Text>}
      {history.map(({ id, from, to, ...bed }) => (
        <ListCard
          key={id}
          icon="bed"
          tone={to ? 'neutral' : 'brand'}
          title={placeText(bed)}
          subtitle={bed.propertyName}
          pill={to ? undefined : { label: t('workers.current'), tone: 'brand' }}
          facts={[
            {
              icon: 'calendar-outline',
              text: to
                ? t('workers.period', { from: dayOf(from), to: dayOf(to) })
                : t('workers.since', { from: dayOf(from) }),
            },
          ]}
        />
      ))}
    </Section>
  );
}

export function WorkerDetailScreen({ route }: ScreenProps<'WorkerDetail'>): ReactElement {
  const query = useWorker(route.params);
  const isManager = useUser().role === 'company';
  const edit = (): void => go.to('EditWorker', route.params);
  return (
    <Screen
      title={t('workers.worker')}
      actions={[
        isManager && query.data && { icon: 'pencil', label: t('common.edit'), onPress: edit },
      ]}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(worker) => (
          <>
            <Card gap="lg">
              <Identity worker={worker} />
              {isManager && <WorkerActions worker={worker} />}
            </Card>
            <Section title={t('workers.details')}>
              <Card rows>
                <Rows>
                  {FACTS.map(([field, icon]) => (
                    <FactRow
                      key={field}
                      icon={icon}
                      label={t(`workers.field.${field}`)}
                      value={fieldText(field, worker[field])}
                    />
                  ))}
                </Rows>
              </Card>
            </Section>
            <BedHistory history={worker.history} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
