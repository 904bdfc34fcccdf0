import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, solidFills, space, tintFills, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, tintFills[tone]]}>
      {icon ? (
        <Icon name={icon} size={13} ink={tone} />
      ) : (
        <View style={[styles.dot, solidFills[tone]]} />
      )}
      <Text variant="tag" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

/** Squarer than a pill, for time left. From most to least urgent: bad, caution, info, good. */
export function Badge({ label, tone, icon }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, styles.badge, tintFills[tone]]}>
      {icon && <Icon name={icon} size={13} ink={tone} />}
      <Text variant="tag" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    borderRadius: radius.round,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
  },
  badge: { borderRadius: radius.badge },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
