import type { FaultCategory, FaultRoom, NewRequest } from '@housing/domain';
import type { ReactElement, ReactNode } from 'react';
import { Button, Field, Note, Screen, TextField, useField } from '@/components';
import { t } from '@/i18n';
import type { Draft } from '../hooks/useDraft';
import { CategoryTiles } from './CategoryTiles';
import { statusPill } from './faultLooks';
import { PhotoSlots } from './PhotoSlots';

interface RequestFormProps {
  draft: Draft;
  /** Where the fault is, unless `children` ask. */
  place?: string;
  reported: FaultRoom['reported'] | undefined;
  children?: ReactNode;
}

export function RequestForm(props: RequestFormProps): ReactElement {
  const { draft, place, reported = [], children } = props;
  const { form, photos } = draft;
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
