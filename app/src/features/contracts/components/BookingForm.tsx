import {
  addDays,
  bedCountField,
  bookingFormSchema,
  dayField,
  endDateOf,
  HOLD_HOURS,
  MAX_DAYS_AHEAD,
  monthlyTotalOf,
  type Price,
  type Unit,
} from '@housing/domain';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Column,
  DateField,
  ListCard,
  Note,
  QueryView,
  Row,
  Screen,
  Section,
  Skeleton,
  Text,
  TextField,
} from '@/components';
import { PriceLines } from '@/features/properties/components/PriceLines';
import { useCallForm, useToday } from '@/hooks';
import { format, t } from '@/i18n';
import { go } from '@/navigation/go';
import { showToast } from '@/services/toast';
import { useBook, useQuote } from '../api';
import { placeText } from './contractTexts';
import { TermsField } from './TermsField';

function Total({ price, bedCount }: { price: Price; bedCount: number }): ReactElement {
  const beds = t('common.beds', { count: bedCount });
  return (
    <Row>
      <Column gap="none" grow>
        <Text variant="strong">{t('contracts.monthlyTotal')}</Text>
        <Text variant="detail">
          {t('contracts.bedsTimesPrice', { beds, price: price.perBedHalalas })}
        </Text>
      </Column>
      <Text variant="heading" ink="brand">
        {format.money(monthlyTotalOf(price, bedCount))}
      </Text>
    </Row>
  );
}

interface BookingFormProps {
  unit: Unit;
  suggestedBeds?: number;
}

export function BookingForm({ unit, suggestedBeds }: BookingFormProps): ReactElement {
  const today = useToday();
  const book = useBook();
  const form = useCallForm({
    schema: bookingFormSchema,
    defaults: {
      propertyId: unit.id,
      bedCount: String(suggestedBeds ?? ''),
      startDate: today,
      terms: 1,
    },
    send: (values): ReturnType<typeof book.send> =>
      book.send({ ...values, shownTotalHalalas: total }),
    onSaved: ({ id }) => {
      showToast(t('contracts.requestSent'));
      go.to('Bookings', { booked: id });
    },
  });

  const draft = form.watch();
  const bedCount = bedCountField.safeParse(draft.bedCount).data;
  const startDate = dayField.safeParse(draft.startDate).data;
  const quote = useQuote(startDate ? { propertyId: unit.id, startDate } : null);
  const total: number | undefined = quote.data && bedCount && monthlyTotalOf(quote.data, bedCount);
  const endDate = startDate && endDateOf(startDate, Number(draft.terms));

  return (
    <Screen
      title={t('contracts.bookBeds')}
      form={form}
      footer={
        <>
          {quote.data && bedCount !== undefined && <Total price={quote.data} bedCount={bedCount} />}
          <Button
            label={
              bedCount
                ? t('contracts.requestCount', { beds: t('common.beds', { count: bedCount }) })
                : t('contracts.request')
            }
            busy={form.isSaving || (!quote.data && quote.isFetching)}
            onPress={form.submit}
          />
        </>
      }
    >
      <ListCard
        icon="business"
        title={unit.name}
        subtitle={placeText(unit)}
        pill={{
          label: t('contracts.free', { beds: format.number(unit.freeBeds) }),
          tone: unit.freeBeds > 0 ? 'good' : 'neutral',
        }}
      />
      <Card>
        <TextField form={form} name="bedCount" kind="number" label={t('contracts.bedCount')} />
        <DateField
          form={form}
          name="startDate"
          label={t('contracts.startDate')}
          min={today}
          max={addDays(today, MAX_DAYS_AHEAD)}
        />
        <TermsField form={form} name="terms" endDate={endDate} />
      </Card>
      {startDate ? (
        <Section title={t('contracts.price')}>
          <QueryView query={quote} loading={<Skeleton cards={1} />}>
            {(price) => (
              <Card rows>
                <PriceLines price={price} />
              </Card>
            )}
          </QueryView>
        </Section>
      ) : null}
      <Note message={t('contracts.holdNote', { hours: HOLD_HOURS })} />
    </Screen>
  );
}
