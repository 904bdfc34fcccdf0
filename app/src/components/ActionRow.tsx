import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space, type Tone } from '@/theme';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ActionProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  busy?: boolean;
  /** Let the hint say why. */
  disabled?: boolean;
  onPress: () => void;
}

function Action({ solid, ...action }: ActionProps & { solid: boolean }): ReactElement {
  const { icon, title, hint, busy, disabled = false, onPress } = action;
  const tone = disabled ? 'neutral' : (action.tone ?? 'brand');
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || busy}
      style={solid ? styles.shortcut : styles.row}
    >
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={solid ? 46 : 38} solid={solid && !disabled} />
        <Column gap="none" grow>
          <Text variant="strong" ink={disabled || tone === 'bad' ? tone : 'main'}>
            {title}
          </Text>
          {hint ? <Text variant="detail">{hint}</Text> : null}
        </Column>
        {busy && <ActivityIndicator aria-hidden color={colors.brand} />}
        {!busy && !disabled && (
          <Icon name="chevron-forward" size={18} ink={solid ? tone : 'third'} />
        )}
      </Row>
    </Tappable>
  );
}

/** One line of a menu, in a card or a sheet. */
export function ActionRow(action: ActionProps): ReactElement {
  return <Action {...action} solid={false} />;
}

/** A tinted card that leads to a main job. */
export function Shortcut(action: ActionProps): ReactElement {
  return (
    <Card
      tone={action.disabled ? 'neutral' : (action.tone ?? 'brand')}
      padding="none"
      style={styles.card}
    >
      <Action {...action} solid />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm + 2 },
  shortcut: { padding: space.md + 2 },
  card: { borderRadius: 16 },
});
