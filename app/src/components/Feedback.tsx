import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { colors, radius, space, tones, type Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  /** The next step. */
  action?: ButtonProps;
}

/** For a list that its filters have emptied, with the way out. */
export function noMatches(
  clearFilters: () => void,
  label = t('common.clearFilters'),
): EmptyStateProps {
  return {
    icon: 'search',
    title: t('common.noMatches'),
    action: { kind: 'tonal', label, onPress: clearFilters },
  };
}

export function EmptyState({
  icon,
  title,
  hint,
  tone = 'neutral',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap="lg" style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={68} round />
      <Column gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        {hint ? (
          <Text ink="second" align="center">
            {hint}
          </Text>
        ) : null}
      </Column>
      {action && (
        <View style={styles.nextStep}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

interface NoteProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

/** A tinted strip that explains or warns. */
export function Note({
  message,
  title,
  tone = 'brand',
  icon = 'information-circle',
  action,
}: NoteProps): ReactElement {
  const look = { backgroundColor: tones[tone].tint, borderStartColor: tones[tone].solid };
  return (
    <Row role={tone === 'bad' ? 'alert' : undefined} style={[styles.note, look]}>
      <Icon name={icon} ink={tone} />
      <Column gap="none" grow>
        {title ? (
          <Text variant="label" ink={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="detail" ink={tone}>
          {message}
        </Text>
      </Column>
      {action && <Button small {...action} />}
    </Row>
  );
}

interface ErrorStripProps {
  /** Without one, nothing is drawn. */
  message: string | undefined;
  onRetry?: () => void;
  isRetrying?: boolean;
}

export function ErrorStrip({ message, onRetry, isRetrying }: ErrorStripProps): ReactElement | null {
  if (!message) return null;
  const retry = onRetry && { label: t('common.retry'), onPress: onRetry, busy: isRetrying };
  return (
    <Note
      tone="bad"
      icon="alert-circle"
      message={message}
      action={retry && { ...retry, kind: 'danger' }}
    />
  );
}

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'brand' }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: space.xxl, paddingHorizontal: space.xl },
  nextStep: { minWidth: 200 },
  note: { padding: space.md, borderRadius: radius.control, borderStartWidth: 3 },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.track, flexDirection: 'row' },
  fill: { borderRadius: 3 },
});
