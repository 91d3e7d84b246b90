import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColorTokens } from '../../hooks/useColorTokens';
import { usePullToRefresh } from '../../hooks/useSync';

/** Pull to sync. On Android the scroll view passes itself in as `children`, with a `style`. */
export function SyncRefreshControl(
  props: Pick<RefreshControlProps, 'children' | 'style' | 'progressViewOffset'>
): ReactElement {
  const colors = useColorTokens();
  const { isRefreshing, refresh } = usePullToRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
