import { isolateCode, type WorkerHome } from '@housing/domain';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Column,
  Divider,
  EmptyState,
  FactRow,
  Figures,
  IconTile,
  QueryView,
  Row,
  Rows,
  Screen,
  Section,
  Text,
} from '@/components';
import { whereText } from '@/features/properties/components/propertyTexts';
import { useNoticesAction } from '@/features/notices/useNoticesAction';
import { useUser } from '@/hooks';
import { format, t } from '@/i18n';
import { openMap } from '@/services/openMap';
import { useWorkerHome } from '../api';
import { HomeActions } from '../components/HomeActions';

type Stay = NonNullable<WorkerHome['stay']>;

function BedCard({ stay }: { stay: Stay }): ReactElement {
  return (
    <Card gap="md">
      <Figures
        figures={[
          { label: t('invites.room'), value: isolateCode(stay.roomLabel), ink: 'brand' },
          { label: t('invites.bed'), value: isolateCode(stay.bedLabel), ink: 'brand' },
        ]}
      />
      <Divider />
      <Row gap="md">
        <IconTile icon="business" />
        <Column gap="none" grow>
          <Text variant="strong">{stay.propertyName}</Text>
          <Text variant="detail">{stay.address}</Text>
          <Text variant="detail">{whereText(stay)}</Text>
        </Column>
      </Row>
      <Button
        kind="tonal"
        icon="location"
        label={t('invites.openMap')}
        onPress={() => openMap(stay, stay.propertyName)}
      />
    </Card>
  );
}

export function WorkerHomeScreen(): ReactElement {
  const query = useWorkerHome({});
  const user = useUser();
  const name = query.data?.name ?? user.name;
  return (
    <Screen
      title={name}
      greeting={name}
      subtitle={user.companyName ?? undefined}
      actions={[useNoticesAction()]}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ stay, companyName }) =>
          stay ? (
            <>
              <BedCard stay={stay} />
              <HomeActions stay={stay} />
              <Section title={t('invites.contract')}>
                <Card rows>
                  <Rows>
                    <FactRow
                      icon="briefcase-outline"
                      label={t('invites.company')}
                      value={companyName}
                    />
                    <FactRow
                      icon="calendar-outline"
                      label={t('invites.startDate')}
                      value={format.day(stay.startDate)}
                    />
                    <FactRow
                      icon="flag-outline"
                      label={t('invites.lastDay')}
                      value={format.day(stay.lastDay)}
                    />
                  </Rows>
                </Card>
              </Section>
            </>
          ) : (
            <EmptyState icon="bed" title={t('invites.noBed')} hint={t('invites.noBedHint')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
