import * as SplashScreen from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Column, EmptyState } from '@/components';
import { t } from '@/i18n';
import { reportCrash } from '@/services/crashReports';

/** Reports a screen that failed to draw, and offers to start the screens again. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    SplashScreen.hide();
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    const restart = (): void => {
      // On the web, the address would lead straight back to the screen that failed.
      globalThis.history?.replaceState(null, '', `${process.env.EXPO_BASE_URL}/`);
      this.setState({ hasCrashed: false });
    };
    return (
      <Column grow justify="center">
        <EmptyState
          icon="warning"
          tone="caution"
          title={t('common.crashTitle')}
          hint={t('common.crashHint')}
          action={{ label: t('common.retry'), onPress: restart }}
        />
      </Column>
    );
  }
}
