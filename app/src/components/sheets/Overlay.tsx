import { NavigationContext, useIsFocused } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSignal } from '@/services/signal';
import { openSheets } from './openSheets';

interface OverlayProps {
  label: string;
  onBack: () => void;
  children: ReactNode;
}

/** Hides with its screen, or it would cover the next one. */
export function Overlay(props: OverlayProps): ReactElement | null {
  return useIsFocused() ? <Cover {...props} /> : null;
}

/** A portal and not a Modal, of which iOS cannot open one while another is closing. */
function Cover({ label, onBack, children }: OverlayProps): ReactElement {
  const navigation = useContext(NavigationContext);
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
        {/* A portal draws outside the navigator. */}
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </View>
    </Portal>
  );
}
