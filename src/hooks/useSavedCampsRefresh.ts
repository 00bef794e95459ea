import { useState } from 'react';
import { refreshSavedCamps } from '../store/thunks/campThunks';
import { retrySync } from '../store/thunks/syncThunks';
import { useAppDispatch } from './useAppStore';
import { useSnackbar } from './useSnackbar';

interface SavedCampsRefresh {
  isRefreshing: boolean;
  refreshCamps: () => Promise<void>;
}

/** Pull to refresh for the screens that show saved camps. */
export function useSavedCampsRefresh(): SavedCampsRefresh {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshCamps(): Promise<void> {
    setIsRefreshing(true);
    dispatch(retrySync());
    const isRefreshed = await dispatch(refreshSavedCamps());
    setIsRefreshing(false);
    if (!isRefreshed) {
      showSnackbar({
        message: "Couldn't refresh your camps.",
        action: { label: 'Retry', onPress: refreshCamps },
      });
    }
  }

  return { isRefreshing, refreshCamps };
}
