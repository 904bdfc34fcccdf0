import { roomGroupSchema, roomsOf, type propertyFormSchema } from '@housing/domain';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Button, Card, Grid, IconButton, Row, Section, Text, TextField } from '@/components';
import type { CallForm } from '@/hooks';
import { t } from '@/i18n';

export type PropertyValues = z.input<typeof propertyFormSchema>;

export interface PropertyFormProps {
  form: CallForm<PropertyValues>;
}

export function blankFloor(floor: number): PropertyValues['roomGroups'][number] {
  return { firstLabel: `${floor}01`, roomCount: '', bedsPerRoom: '' };
}

function describeGroup(typed: unknown): string {
  const { data: group } = roomGroupSchema.safeParse(typed);
  if (!group) return '';
  return t('properties.roomRange', {
    first: group.firstLabel,
    last: roomsOf(group).at(-1)?.label ?? group.firstLabel,
    beds: t('common.beds', { count: group.roomCount * group.bedsPerRoom }),
  });
}

export function RoomGroupFields({ form }: PropertyFormProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'roomGroups' });
  const typed = useWatch({ control: form.control, name: 'roomGroups' });
  return (
    <Section title={t('properties.rooms')}>
      {fields.map(({ id }, index) => (
        <Card key={id} padding="md" gap="sm">
          <Grid columns={3}>
            <TextField
              form={form}
              name={`roomGroups.${index}.firstLabel`}
              kind="code"
              label={t('properties.firstRoom')}
            />
            <TextField
              form={form}
              name={`roomGroups.${index}.roomCount`}
              kind="number"
              label={t('properties.roomCount')}
            />
            <TextField
              form={form}
              name={`roomGroups.${index}.bedsPerRoom`}
              kind="number"
              label={t('properties.bedsPerRoom')}
            />
          </Grid>
          <Row>
            <Text variant="detail" grow>
              {describeGroup(typed[index])}
            </Text>
            {fields.length > 1 && (
              <IconButton
                kind="text"
                icon="trash-outline"
                label={t('properties.removeRooms')}
                onPress={() => remove(index)}
              />
            )}
          </Row>
        </Card>
      ))}
      <Button
        kind="tonal"
        small
        icon="add"
        label={t('properties.addRooms')}
        onPress={() => append(blankFloor(fields.length + 1))}
      />
    </Section>
  );
}
