import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { colors, radius, space } from '@/theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

const HALF_PULSE_MS = 750;

/** Stands where list cards are about to appear. */
export function Skeleton({ cards = 6 }: { cards?: number }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const timing = { duration: HALF_PULSE_MS, useNativeDriver: Platform.OS !== 'web' };
    const pulse = Animated.loop(
      Animated.sequence(
        [0.5, 1].map((toValue) => Animated.timing(opacity, { ...timing, toValue })),
      ),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, { opacity }]}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.tile} />
            <Column gap="sm" grow>
              <View style={[styles.line, styles.long]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm },
  tile: { width: 42, height: 42, borderRadius: radius.card, backgroundColor: colors.hairline },
  line: { width: '40%', height: 12, borderRadius: radius.badge, backgroundColor: colors.hairline },
  long: { width: '70%' },
});
