import { useEffect, useEffectEvent, useId, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSignal } from '@/services/signal';
import { openSheets } from './openSheets';

interface OverlayProps {
  label: string;
  onBack: () => void;
  children: ReactNode;
}

/** A portal and not a Modal, of which iOS cannot open one while another is closing. */
export function Overlay({ label, onBack, children }: OverlayProps): ReactElement {
  const back = useEffectEvent(onBack);
  const id = useId();
  const isOnTop = useSignal(openSheets).at(-1) === id;
  useEffect(() => {
    openSheets.set([...openSheets.get(), id]);
    Keyboard.dismiss();
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => {
      listener.remove();
      openSheets.set(openSheets.get().filter((other) => other !== id));
    };
  }, [id]);
  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-hidden={!isOnTop}
        onAccessibilityEscape={onBack}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
