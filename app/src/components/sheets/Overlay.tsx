import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

export interface OverlayProps {
  label: string;
  onBack: () => void;
  children: ReactNode;
}

/** A portal and not a Modal, of which iOS cannot open one while another is closing. */
export function Overlay({ label, onBack, children }: OverlayProps): ReactElement {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    Keyboard.dismiss();
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => listener.remove();
  }, []);
  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-modal
        onAccessibilityEscape={onBack}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
