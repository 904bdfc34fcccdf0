import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Overlay as NativeOverlay } from './Overlay';

/**
 * The web's Modal is a dialog that holds the focus and closes on Escape. It hides with its screen,
 * which the browser's back button can leave at any time.
 */
export function Overlay({
  label,
  onBack,
  children,
}: ComponentProps<typeof NativeOverlay>): ReactElement {
  return (
    <Modal transparent visible={useIsFocused()} aria-label={label} onRequestClose={onBack}>
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
