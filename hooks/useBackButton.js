// Handles Android's back button while isEnabled. The handler enabled last runs first.
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useLatestCallback } from './useLatestCallback';

export function useBackButton(onBack, isEnabled = true) {
  const handleBack = useLatestCallback(onBack);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [handleBack, isEnabled]);
}
