import { ratingFormSchema } from '@housing/domain';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import {
  Button,
  Field,
  Icon,
  QueryView,
  Row,
  Screen,
  Tappable,
  TextField,
  useField,
} from '@/components';
import { useCallForm, type CallForm } from '@/hooks';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useOwnRating, useRateUnit } from '../api';
import { RatingCard, STAR_COUNTS } from '../components/RatingsSection';

type RatingValues = z.input<typeof ratingFormSchema>;

function StarsField({ form }: { form: CallForm<RatingValues> }): ReactElement {
  const { value, change, error } = useField<number, RatingValues>(form, 'stars');
  return (
    <Field label={t('properties.yourRating')} hint={t('properties.rateHint')} error={error}>
      <Row gap="none" role="radiogroup" aria-label={t('properties.yourRating')}>
        {STAR_COUNTS.map((stars) => (
          <Tappable
            key={stars}
            role="radio"
            aria-checked={stars === value}
            label={t('properties.stars', { stars })}
            onPress={() => change(stars)}
          >
            <Icon name={stars <= (value ?? 0) ? 'star' : 'star-outline'} size={44} ink="caution" />
          </Tappable>
        ))}
      </Row>
    </Field>
  );
}

export function RateUnitScreen(): ReactElement {
  const query = useOwnRating();
  const { send } = useRateUnit();
  const form = useCallForm({
    schema: ratingFormSchema,
    defaults: { comment: '' },
    send: (rating) => send(rating),
    onSaved: () => showToast(t('properties.rated')),
  });
  const { data } = query;
  return (
    <Screen
      title={t('properties.rate')}
      subtitle={data?.propertyName}
      form={form}
      footer={
        data && (
          <Button
            label={t('properties.sendRating')}
            busy={form.isSaving}
            blockedBecause={
              data.given ? t('properties.rateAgain', { day: data.nextMonthStarts }) : undefined
            }
            onPress={form.submit}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ given }) =>
          given ? (
            <RatingCard rating={given} />
          ) : (
            <>
              <StarsField form={form} />
              <TextField
                form={form}
                name="comment"
                kind="multiline"
                optional
                label={t('properties.comment')}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
