import { type OccupancyDay, percentOf } from '@housing/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card, Row, Text } from '@/components';
import { format, isRightToLeft, t } from '@/i18n';
import { colors } from '@/theme';

const MOST_WITH_GAPS = 45;

function describe({ day, occupiedBeds, bookedBeds }: OccupancyDay): string {
  return t('occupancy.dayFigures', {
    day,
    occupied: format.number(occupiedBeds),
    booked: format.number(bookedBeds),
    percent: `${percentOf(occupiedBeds, bookedBeds)}%`,
  });
}

/** One outline for all the bars, in which a day is one unit wide and a bed one unit high. */
function barsOf(days: OccupancyDay[], figure: 'bookedBeds' | 'occupiedBeds', most: number): string {
  const width = days.length <= MOST_WITH_GAPS ? 0.8 : 1;
  const bars = days.map((day, index) => {
    const x = isRightToLeft ? days.length - index - width : index;
    return `M${x} ${most}v${-day[figure]}h${width}V${most}z`;
  });
  return bars.join('');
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
          style={styles.plot}
        >
          <Svg
            aria-hidden
            width="100%"
            height="100%"
            viewBox={`0 0 ${days.length} ${most}`}
            preserveAspectRatio="none"
          >
            <Path d={barsOf(days, 'bookedBeds', most)} fill={colors.brandTint} />
            <Path d={barsOf(days, 'occupiedBeds', most)} fill={colors.brand} />
          </Svg>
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
  plot: { flex: 1, height: 104 },
});
