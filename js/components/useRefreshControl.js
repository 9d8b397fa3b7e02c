import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useSession} from '../session/SessionContext';
import {useTheme} from '../theme/useTheme';

/** Returns the pull-to-refresh element for a Screen or a list. It syncs, and refetches the queries on screen. */
export function useRefreshControl() {
  const {refreshData} = useSession();
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refreshData();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
