import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { colors, radius, space } from '@/theme';
import { Pulse } from './Pulse';

/** Stands where list cards are about to appear. */
export const Skeleton = memo(function Skeleton({ cards = 6 }: { cards?: number }): ReactElement {
  return (
    <Pulse role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {Array.from({ length: cards }, (_, index) => (
        <View key={index} style={styles.card}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.long]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Pulse>
  );
});

const styles = StyleSheet.create({
  cards: { gap: space.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  tile: { width: 42, height: 42, borderRadius: radius.card, backgroundColor: colors.hairline },
  lines: { flex: 1, gap: space.sm },
  line: { width: '40%', height: 12, borderRadius: radius.badge, backgroundColor: colors.hairline },
  long: { width: '70%' },
});
