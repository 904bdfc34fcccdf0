import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignal } from '@/services/signal';
import { currentToast } from '@/services/toast';
import { radius, shadows, sizes, space, tintFills } from '@/theme';
import { IconTile } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const icons = { good: 'checkmark', bad: 'alert', brand: 'notifications' } as const;
const STAY_MS = { good: 2800, bad: 6000, brand: 5000 };

/** It sits under the header's buttons, and touches pass through it. */
export function ToastLayer(): ReactElement | null {
  const toast = useSignal(currentToast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => currentToast.set(null), STAY_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.layer, { top: top + sizes.header }]}>
      <Row role="alert" gap="md" style={[styles.toast, tintFills[toast.tone]]}>
        <IconTile icon={icons[toast.tone]} tone={toast.tone} size={30} round solid />
        <Text variant="label" grow>
          {toast.message}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    padding: space.sm,
    pointerEvents: 'none',
    // Above the web's modals, which sit at 9999.
    zIndex: 10_000,
  },
  toast: {
    ...shadows.high,
    padding: space.md,
    borderRadius: radius.tile,
  },
});
