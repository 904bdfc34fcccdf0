import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '@/hooks';
import { format } from '@/i18n';
import { space, type Ink } from '@/theme';
import { Grid } from './Grid';
import { Icon, type IconName } from './Icon';
import { Column, Divider, Row } from './Layout';
import { Text } from './Text';

export interface FactProps {
  icon: IconName;
  text: string;
  ink?: Ink;
}

export function Fact({ icon, text, ink = 'second' }: FactProps): ReactElement {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon name={icon} size={14} ink={ink} />
      <Text variant="detail" ink={ink}>
        {text}
      </Text>
    </Row>
  );
}

/** Draws hairlines between its children: fact rows, action rows or switches. */
export function Rows({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface FactRowProps {
  label: string;
  value: ReactNode;
  icon?: IconName;
  /** The bold blue line that ends a sum. */
  total?: boolean;
}

export function FactRow({ label, value, icon, total }: FactRowProps): ReactElement {
  const isText = typeof value === 'string' || typeof value === 'number';
  return (
    <Row justify="space-between" gap="md" wrap={useIsCramped()} style={styles.row}>
      <Row style={styles.fact}>
        {icon && <Icon name={icon} size={16} ink="third" />}
        <Text variant={total ? 'strong' : 'detail'}>{label}</Text>
      </Row>
      {isText ? (
        <Text variant={total ? 'heading' : 'label'} ink={total ? 'brand' : 'main'} align="end">
          {value}
        </Text>
      ) : (
        value
      )}
    </Row>
  );
}

interface Figure {
  label: string;
  value: number | string;
  ink?: Ink;
}

/** Each figure is one accessible element, named "label: value". */
export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <Grid columns={figures.length} gap="none">
      {figures.map(({ label, value, ink }) => {
        const shown = typeof value === 'number' ? format.number(value) : value;
        return (
          <Column key={label} gap="none" accessible role="group" aria-label={`${label}: ${shown}`}>
            <Text variant="title" ink={ink} align="center">
              {shown}
            </Text>
            <Text variant="caption" align="center">
              {label}
            </Text>
          </Column>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1 },
  row: { rowGap: 0, paddingVertical: space.sm + 2 },
});
