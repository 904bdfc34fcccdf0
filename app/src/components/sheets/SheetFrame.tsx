import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { colors, radius, sizes, space } from '@/theme';
import { IconButton } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Overlay } from './Overlay';

const RISE = { duration: 220 };
const TALLEST_SHARE = 0.88;

export interface SheetFrameProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Pinned under the title, such as a search strip. */
  toolbar?: ReactNode;
  /** The body is a List or a PagedList, and the sheet takes its full height. */
  list?: boolean;
  /** Pinned at the bottom. */
  footer?: ReactNode;
  children?: ReactNode;
}

function Handle(): ReactElement {
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

export function SheetFrame(props: SheetFrameProps & { canDragAway: boolean }): ReactElement {
  const { title, subtitle, onClose, toolbar, list, footer, children, canDragAway } = props;
  const insets = useSafeAreaInsets();
  const [roomAboveKeyboard, setRoom] = useState(useWindowDimensions().height);
  const tallest = (roomAboveKeyboard - insets.top) * TALLEST_SHARE;
  return (
    <Overlay label={title} onBack={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={styles.room}
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        >
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={RISE}
            backgroundComponent={null}
            handleComponent={Handle}
            // Unclipped, or a browser scrolls the container to the control that it focuses.
            detached
            enableContentPanningGesture={false}
            enableOverDrag={false}
            enablePanDownToClose={canDragAway}
            onClose={onClose}
          >
            <BottomSheetView style={styles.surface}>
              <View
                style={{ [list ? 'height' : 'maxHeight']: tallest, paddingBottom: insets.bottom }}
              >
                <Column style={styles.head}>
                  <Row gap="md">
                    <Column gap="none" grow>
                      <Text variant="title" role="heading" aria-level={2}>
                        {title}
                      </Text>
                      {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
                    </Column>
                    <IconButton
                      round
                      kind="secondary"
                      icon="close"
                      label={t('common.close')}
                      onPress={onClose}
                    />
                  </Row>
                  {toolbar}
                </Column>
                {list ? (
                  <View style={styles.list}>{children}</View>
                ) : (
                  <ScrollView
                    tabIndex={0}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.body}
                  >
                    {children}
                  </ScrollView>
                )}
                {footer ? (
                  <Column gap="sm" style={styles.footer}>
                    {footer}
                  </Column>
                ) : null}
              </View>
            </BottomSheetView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  room: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  handleArea: {
    alignItems: 'center',
    paddingVertical: 10,
    marginBottom: -1,
    backgroundColor: colors.card,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
  },
  handle: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.outline },
  surface: { backgroundColor: colors.card },
  head: {
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  list: { flex: 1, backgroundColor: colors.page },
  body: { padding: space.lg, gap: space.lg },
  footer: { padding: space.lg, borderTopWidth: 1, borderColor: colors.hairline },
});
