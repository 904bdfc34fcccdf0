import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gapStyles, paddingStyles, stylesFrom, type Space } from '@/theme';
import { Text } from './Text';

export { Divider } from 'react-native-paper';

const places = {
  'flex-start': 'flex-start',
  center: 'center',
  'flex-end': 'flex-end',
} as const;
const aligns = stylesFrom({ ...places, stretch: 'stretch' } as const, (alignItems) => ({
  alignItems,
}));
const justifies = stylesFrom(
  { ...places, 'space-between': 'space-between' } as const,
  (justifyContent) => ({ justifyContent }),
);

interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: keyof typeof aligns;
  justify?: keyof typeof justifies;
  wrap?: boolean;
  grow?: boolean;
}

export function Column({
  gap = 'md',
  padding,
  align,
  justify,
  wrap,
  grow,
  style,
  ...rest
}: StackProps): ReactElement {
  const layout = [
    gapStyles[gap],
    padding && paddingStyles[padding],
    align && aligns[align],
    justify && justifies[justify],
    wrap && styles.wrap,
    grow && styles.grow,
    style,
  ];
  return <View style={layout} {...rest} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...rest }: StackProps): ReactElement {
  return <Column gap={gap} align={align} style={[styles.row, style]} {...rest} />;
}

interface SectionProps {
  title: string;
  /** At the far end of the heading: a count, or a small text button. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, aside, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row>
        <Text variant="heading" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {typeof aside === 'string' ? <Text variant="detail">{aside}</Text> : aside}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
