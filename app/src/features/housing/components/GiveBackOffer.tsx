import type { Id } from '@housing/domain';
import type { ReactElement } from 'react';
import { SkippedSheet, Text } from '@/components';
import { GiveBackPreview, useGiveBack } from '@/features/contracts';
import { t } from '@/i18n';
import { type BulkResultProps, resultSheetOf } from './BulkResult';

/** The result of a release, with the chance to stop paying for the beds that it emptied. */
export function GiveBackOffer(props: BulkResultProps & { bedIds: Id[] }): ReactElement {
  const sheet = resultSheetOf(props);
  const { preview, button, error } = useGiveBack({ bedIds: props.bedIds }, sheet.onClose);
  return (
    <SkippedSheet
      {...sheet}
      error={error}
      // Keeping takes the place of the button just pressed, so a double tap gives nothing back.
      action={{ label: t('contracts.keepBeds'), onPress: sheet.onClose }}
      secondAction={{ ...button, kind: 'outline' }}
    >
      <Text ink="second">{t('housing.giveBackOffer')}</Text>
      <GiveBackPreview preview={preview} />
    </SkippedSheet>
  );
}
