// Calls onBackground when the app leaves the foreground, after which it may be killed.
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLatestCallback } from './useLatestCallback';

export function useBackgroundHandler(onBackground) {
  const handleBackground = useLatestCallback(onBackground);
  useEffect(() => {
    // The iOS app switcher can kill an app that only reached "inactive".
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') handleBackground();
    });
    return () => subscription.remove();
  }, [handleBackground]);
}
