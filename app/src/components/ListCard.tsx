import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '@/hooks';
import { t } from '@/i18n';
import { colors, space, type Tone } from '@/theme';
import { Card } from './Card';
import { Fact, type FactProps } from './Facts';
import { Icon, IconTile, Initial, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { StatusPill, type PillProps } from './Pill';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ListCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A person's name, whose first letter takes the icon's place. */
  initial?: string;
  pill?: PillProps;
  facts?: (FactProps | false | null | undefined)[];
  /** At the end of the facts, such as a time-left badge. */
  badge?: ReactNode;
  needsAction?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** With `onToggle`, the card has a checkbox; without `onPress`, the whole card is one. */
  checked?: boolean;
  onToggle?: () => void;
  /** A control beside the card's own target. */
  trailing?: ReactNode;
  /** Beneath the card's own target, such as a row of buttons. */
  children?: ReactNode;
}

function Tick({ checked }: { checked: boolean }): ReactElement {
  return (
    <Icon
      name={checked ? 'checkbox' : 'square-outline'}
      size={24}
      ink={checked ? 'brand' : 'third'}
    />
  );
}

/** A card's icon, title, pill and facts. It also heads a record's own screen. */
export function CardHead(props: ListCardProps): ReactElement {
  const { title, subtitle, icon, tone, initial, pill, badge, checked = false } = props;
  const facts = (props.facts ?? []).filter((fact): fact is FactProps => Boolean(fact));
  const isPillBelow = useIsCramped() && pill !== undefined;
  return (
    <>
      <Row gap="md">
        {props.onToggle && !props.onPress && <Tick checked={checked} />}
        {icon && <IconTile icon={icon} tone={tone} />}
        {initial ? <Initial name={initial} /> : null}
        <Column gap="none" grow>
          <Text variant="strong" lines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" lines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {pill && !isPillBelow && (
          <View style={styles.pill}>
            <StatusPill {...pill} />
          </View>
        )}
      </Row>
      {(facts.length > 0 || Boolean(badge) || isPillBelow) && (
        <Row wrap style={styles.facts}>
          {isPillBelow && <StatusPill {...pill} />}
          {facts.map((fact, index) => (
            <Fact key={index} {...fact} />
          ))}
          {badge}
        </Row>
      )}
    </>
  );
}

export function ListCard(props: ListCardProps): ReactElement {
  const { title, checked = false, onPress, onLongPress, onToggle, trailing, children } = props;
  const asCheckbox = { role: 'checkbox', 'aria-checked': checked, onPress: onToggle } as const;
  const hasOwnCheckbox = onToggle && onPress;
  return (
    <Card
      padding="none"
      gap="none"
      needsAction={props.needsAction}
      style={checked && styles.checked}
    >
      <Row gap="none">
        {hasOwnCheckbox && (
          <Tappable
            {...asCheckbox}
            label={t('common.select', { name: title })}
            style={styles.checkbox}
          >
            <Tick checked={checked} />
          </Tappable>
        )}
        {onPress || onToggle ? (
          <Tappable
            {...(onPress ? { onPress } : asCheckbox)}
            onLongPress={onLongPress}
            style={[styles.summary, hasOwnCheckbox && styles.afterCheckbox]}
          >
            <CardHead {...props} />
          </Tappable>
        ) : (
          <View style={styles.summary}>
            <CardHead {...props} />
          </View>
        )}
        {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
      </Row>
      {children ? (
        <Column gap="sm" style={styles.below}>
          {children}
        </Column>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: space.sm, padding: space.md },
  afterCheckbox: { paddingStart: 0 },
  pill: { maxWidth: '42%' },
  facts: { columnGap: space.md, rowGap: space.xs },
  checkbox: { width: 48, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  checked: { backgroundColor: colors.brandWash, borderColor: colors.brand },
  trailing: { paddingEnd: space.md },
  below: { paddingHorizontal: space.md, paddingBottom: space.md },
});
