import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSignal, useSignal } from '@/services/signal';

/** The ids of the sheets open on a phone, the top one last. */
export const openSheets = createSignal<string[]>([]);

/** Hides the screens from screen readers while a sheet covers them. */
export function UnderSheets({ children }: PropsWithChildren): ReactElement {
  const isCovered = useSignal(openSheets).length > 0;
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
