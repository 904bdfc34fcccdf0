import {
  type ImportedWorker,
  type MatchedColumn,
  isolateName,
  type RefusedRow,
  rosterFieldSchema,
} from '@housing/domain';
import type { ReactElement } from 'react';
import { Card, Column, Grid, Icon, ListCard, Row, Text } from '@/components';
import { t } from '@/i18n';
import { fieldText } from './workerTexts';

export function MatchedColumns({ columns }: { columns: MatchedColumn[] }): ReactElement {
  return (
    <Card>
      <Text variant="heading">{t('roster.columns')}</Text>
      <Grid columns={2}>
        {rosterFieldSchema.options.map((field) => {
          const headings = columns.filter((column) => column.field === field);
          const shown = headings.map(({ heading }) => isolateName(heading)).join(' + ');
          return (
            <Row key={field} align="flex-start">
              <Icon
                name={shown ? 'checkmark-circle' : 'remove-circle-outline'}
                size={18}
                ink={shown ? 'good' : 'third'}
              />
              <Column gap="none" grow>
                <Text variant="label">{t(`workers.field.${field}`)}</Text>
                <Text variant="caption">{shown || t('roster.notInList')}</Text>
              </Column>
            </Row>
          );
        })}
      </Grid>
    </Card>
  );
}

export function RefusedCard({ row, sheet, name, message }: RefusedRow): ReactElement {
  const place = sheet ? t('roster.rowInSheet', { row, sheet }) : t('roster.row', { row });
  return (
    <ListCard icon="alert-circle" tone="bad" title={place} subtitle={name}>
      <Text variant="detail" ink="bad">
        {message}
      </Text>
    </ListCard>
  );
}

export function ImportedCard({ worker }: { worker: ImportedWorker }): ReactElement {
  const { name, idNumber, nationality, phone, changes } = worker;
  const subtitle = [
    fieldText('nationality', nationality),
    fieldText('idNumber', `••${idNumber.slice(-4)}`),
    ...(phone ? [fieldText('phone', phone)] : []),
  ];
  return (
    <ListCard
      initial={name}
      title={name}
      subtitle={subtitle.join(' · ')}
      facts={changes.map(({ field, from, to }) => ({
        icon: 'pencil',
        ink: 'brand',
        text: t('roster.change', {
          field: t(`workers.field.${field}`),
          from: fieldText(field, from),
          to: fieldText(field, to),
        }),
      }))}
    />
  );
}
