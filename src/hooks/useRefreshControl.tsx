import type {ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {useTheme} from '@/theme/ThemeContext';

import {useManualRefresh} from './useManualRefresh';

/** Returns the refreshControl element of a scroll view that refreshes the cache on pull. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const {isRefreshing, refresh} = useManualRefresh();
  const {palette} = useTheme();

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={palette.foregroundSecondary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
    />
  );
}
