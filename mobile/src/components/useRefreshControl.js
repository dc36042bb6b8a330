import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { invalidatePath } from '../api/hooks';
import { colors } from '../styles/theme';

/** A pull-to-refresh control that refetches every query of the focused screen. */
export function useRefreshControl() {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await invalidatePath('/');
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.boardLight]}
      tintColor={colors.boardLight}
    />
  );
}
