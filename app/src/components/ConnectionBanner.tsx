import type { Instant } from '@housing/domain';
import { createContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline, useUnsentCount } from '@/hooks';
import { format, t } from '@/i18n';
import { useSignal, type Signal } from '@/services/signal';
import { space, tones } from '@/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** How a screen's body tells the banner the age of what it shows. */
export const ReportUpdatedAt = createContext<((at: Instant | undefined) => void) | null>(null);

export function ConnectionBanner(props: {
  updatedAt: Signal<Instant | undefined>;
}): ReactElement | null {
  const updatedAt = useSignal(props.updatedAt);
  const unsent = useUnsentCount();
  if (useIsOnline()) return null;
  const details = [
    updatedAt && t('common.lastUpdated', { time: format.instant(updatedAt) }),
    unsent > 0 && t('common.queued', { count: unsent }),
  ].filter(Boolean);
  return (
    <Row role="status" justify="center" wrap style={styles.banner}>
      <Icon name="cloud-offline" size={18} ink="white" />
      <Text variant="label" ink="white">
        {t('common.offline')}
      </Text>
      {details.length > 0 && (
        <Text variant="detail" ink="white">
          {details.join(' · ')}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    rowGap: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: tones.bad.solid,
  },
});
