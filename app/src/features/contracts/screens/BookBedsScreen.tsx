import type { ReactElement } from 'react';
import { QueryView, Screen } from '@/components';
import { useUnit } from '@/features/properties/api';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/params';
import { BookingForm } from '../components/BookingForm';
import { useLastKnown } from '../hooks/useLastKnown';

export function BookBedsScreen({ route: { params } }: ScreenProps<'BookBeds'>): ReactElement {
  const query = useUnit({ id: params.id });
  // A property that leaves Browse must not take the draft and its refusal off the screen.
  const unit = useLastKnown(query.data);
  if (unit) return <BookingForm unit={unit} suggestedBeds={params.bedCount} />;
  return (
    <Screen title={t('contracts.bookBeds')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
