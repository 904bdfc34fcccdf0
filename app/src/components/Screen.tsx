import type { Instant } from '@housing/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FormStatus } from '@/hooks';
import { createSignal } from '@/services/signal';
import { centredColumn, colors, sizes, space } from '@/theme';
import { AddButton } from './Button';
import { ConnectionBanner, ReportUpdatedAt } from './ConnectionBanner';
import { ErrorStrip } from './Feedback';
import { Header, type HeaderProps } from './Header';
import { Column } from './Layout';
import { LeaveGuard } from './LeaveGuard';
import { PullToRefresh } from './PullToRefresh';

interface ScreenProps extends HeaderProps {
  /** Drawn in place of the usual header. */
  banner?: ReactNode;
  /** Pinned under the header: a search strip, filter chips. */
  toolbar?: ReactNode;
  /** The body is a List or a PagedList, which scrolls itself. */
  list?: boolean;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  add?: { label: string; onPress: () => void };
  /** Shows the form's failure above the footer, and asks before leaving it changed. */
  form?: FormStatus;
  onRefresh?: () => unknown;
  children: ReactNode;
}

export function Screen({
  banner,
  toolbar,
  list,
  footer,
  add,
  form,
  onRefresh,
  children,
  ...header
}: ScreenProps): ReactElement {
  const [updatedAt] = useState(() => createSignal<Instant | undefined>(undefined));
  const isTab = useNavigation().getState()?.type === 'tab';
  const { bottom } = useSafeAreaInsets();
  const hasFooter = Boolean(footer || form?.message);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {banner ?? <Header {...header} />}
      <ConnectionBanner updatedAt={updatedAt} />
      {toolbar ? (
        <View style={styles.toolbar}>
          <Column gap="xs" style={styles.toolbarContent}>
            {toolbar}
          </Column>
        </View>
      ) : null}
      <View style={styles.body}>
        <ReportUpdatedAt value={updatedAt.set}>
          {list ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
              contentContainerStyle={[styles.content, add && styles.aboveAdd]}
            >
              {children}
            </ScrollView>
          )}
        </ReportUpdatedAt>
        {add && (
          <View style={styles.addAnchor}>
            <AddButton {...add} />
          </View>
        )}
      </View>
      <View style={[hasFooter && styles.footer, !isTab && { paddingBottom: bottom }]}>
        {hasFooter && (
          <Column gap="sm" style={styles.footerContent}>
            <ErrorStrip message={form?.message} />
            {footer}
          </Column>
        )}
      </View>
      {form && <LeaveGuard form={form} />}
    </KeyboardAvoidingView>
  );
}

const gutter = { ...centredColumn, paddingHorizontal: space.lg };
const bar = { backgroundColor: colors.card, borderColor: colors.hairline };

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  toolbar: { ...bar, borderBottomWidth: 1 },
  toolbarContent: { ...gutter, paddingVertical: space.sm },
  body: { flex: 1 },
  content: { ...gutter, gap: space.lg, paddingTop: space.lg, paddingBottom: space.xl },
  aboveAdd: { paddingBottom: sizes.addButton + space.xxl },
  addAnchor: {
    ...centredColumn,
    position: 'absolute',
    bottom: 0,
    height: 100,
    pointerEvents: 'box-none',
  },
  footer: { ...bar, borderTopWidth: 1 },
  footerContent: { ...gutter, paddingVertical: space.md },
});
