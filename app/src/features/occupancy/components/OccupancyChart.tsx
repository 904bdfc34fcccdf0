import { type OccupancyDay, percentOf } from '@housing/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text } from '@/components';
import { format, t } from '@/i18n';
import { colors, space } from '@/theme';

const MOST_WITH_GAPS = 45;

function describe({ day, occupiedBeds, bookedBeds }: OccupancyDay): string {
  return t('occupancy.dayFigures', {
    day,
    occupied: format.number(occupiedBeds),
    booked: format.number(bookedBeds),
    percent: `${percentOf(occupiedBeds, bookedBeds)}%`,
  });
}

function Key({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

/** One bar a day, in reading order: the occupied beds inside the booked ones. */
export function OccupancyChart({ days }: { days: OccupancyDay[] }): ReactElement | null {
  const [first] = days;
  const last = days.at(-1);
  const most = Math.max(...days.flatMap((day) => [day.bookedBeds, day.occupiedBeds]));
  if (!first || !last || most === 0) return null;
  const heightOf = (beds: number): { height: `${number}%` } => ({
    height: `${(beds * 100) / most}%`,
  });
  return (
    <Card gap="sm">
      <Row gap="md" wrap>
        <Text variant="strong" grow>
          {t('occupancy.daily')}
        </Text>
        <Key label={t('occupancy.occupied')} color={colors.brand} />
        <Key label={t('occupancy.booked')} color={colors.brandTint} />
      </Row>
      <Text variant="detail">{describe(last)}</Text>
      <Row gap="xs" align="stretch">
        <View style={styles.scale}>
          <Text variant="caption">{format.number(most)}</Text>
          <Text variant="caption">{format.number(0)}</Text>
        </View>
        <View
          accessible
          role="img"
          aria-label={`${t('occupancy.daily')}. ${describe(first)}. ${describe(last)}`}
          style={[styles.plot, days.length <= MOST_WITH_GAPS && styles.spaced]}
        >
          {days.map(({ day, occupiedBeds, bookedBeds }) => (
            <View key={day} style={styles.day}>
              <View style={[styles.bar, styles.booked, heightOf(bookedBeds)]} />
              <View style={[styles.bar, styles.occupied, heightOf(occupiedBeds)]} />
            </View>
          ))}
        </View>
      </Row>
      <Row justify="space-between">
        <Text variant="caption">{format.day(first.day, 'd MMM')}</Text>
        <Text variant="caption">{format.day(last.day, 'd MMM')}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 2 },
  scale: { justifyContent: 'space-between', alignItems: 'flex-end' },
  plot: { flex: 1, flexDirection: 'row', height: 104 },
  spaced: { gap: space.xs / 2 },
  day: { flex: 1 },
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    borderTopStartRadius: 2,
    borderTopEndRadius: 2,
  },
  booked: { backgroundColor: colors.brandTint },
  occupied: { backgroundColor: colors.brand },
});
