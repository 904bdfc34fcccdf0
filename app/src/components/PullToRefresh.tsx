import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/theme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing'> {
  onRefresh: () => unknown;
}

/** Spins for a pull only, not for refreshes in the background. */
export function PullToRefresh({ onRefresh, ...rest }: PullToRefreshProps): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      {...rest}
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
    />
  );
}
