import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useServices } from '../context/CoreContext.js';

/** The `refreshControl` of a scrolling view, which spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const { RefreshControl } = useServices();
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.rose}
      colors={[colors.rose]}
      progressBackgroundColor={colors.card}
    />
  );
}
