import type { FaultCategory, NewRequest } from '@housing/domain';
import type { ReactElement, ReactNode } from 'react';
import { Button, Field, Note, Screen, TextField, useField } from '@/components';
import { t } from '@/i18n';
import { useReportedFaults } from '../api';
import type { Draft } from '../hooks/useDraft';
import { CategoryTiles } from './CategoryTiles';
import { statusPill } from './faultLooks';
import { PhotoSlots } from './PhotoSlots';

interface RequestFormProps {
  draft: Draft;
  /** Where the fault is, unless `children` ask. */
  place?: string;
  children?: ReactNode;
}

export function RequestForm({ draft, place, children }: RequestFormProps): ReactElement {
  const { form, photos } = draft;
  const roomId = form.watch('roomId');
  const reported = useReportedFaults(roomId ? { id: roomId } : null).data?.items ?? [];
  const category = useField<FaultCategory, NewRequest>(form, 'category', (chosen) => {
    const typed = form.getValues('description');
    if (typed && typed !== (category.value && t(`newRequest.text.${category.value}`))) return;
    form.setValue('description', t(`newRequest.text.${chosen}`));
    form.clearErrors('description');
  });
  const earlier = reported.find((fault) => fault.category === category.value);
  return (
    <Screen
      title={t('maintenance.report')}
      subtitle={place}
      form={{ ...form, isChanged: form.isChanged || photos.files.length > 0 }}
      footer={
        <Button
          icon="send"
          label={t('newRequest.send')}
          busy={form.isSaving}
          disabled={Boolean(photos.resizing)}
          onPress={form.submit}
        />
      }
    >
      {children}
      <Field label={t('newRequest.whatIsWrong')} error={category.error}>
        <CategoryTiles value={category.value} reported={reported} onChange={category.change} />
      </Field>
      {earlier && (
        <Note
          icon="flag"
          message={t('newRequest.alreadyReported', { status: statusPill(earlier.status).label })}
        />
      )}
      <TextField
        form={form}
        name="description"
        kind="multiline"
        label={t('newRequest.description')}
        hint={t('newRequest.descriptionHint')}
      />
      <PhotoSlots photos={photos} />
    </Screen>
  );
}
