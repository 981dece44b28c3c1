// Shows and announces short messages. This is the one mapping from errors to users' words.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useServices } from '@/context/ServicesContext';
import { AppError } from '@/domain/appError';
import { classifyWriteError } from '@/operations/diskSpace';

const VISIBILITY_TIME_MS = { success: 2500, info: 5000, error: 6000 };

function showToast(type, message) {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_TIME_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast() {
  const { t } = useTranslation();
  const { fileStore, haptics } = useServices();

  return useMemo(() => {
    /** fallbackCode names the message of an unexpected error. */
    async function describeError(error, fallbackCode) {
      const knownError = await classifyWriteError(fileStore, error);
      return knownError instanceof AppError
        ? t(`errors.${knownError.code}`, knownError.params)
        : t(`errors.${fallbackCode}`);
    }

    return {
      describeError,
      showInfo: (message) => showToast('info', message),
      showProblem: (message) => showToast('error', message),
      showSuccess(message) {
        haptics.playSuccess();
        showToast('success', message);
      },
      async showError(error, fallbackCode = 'saveFailed') {
        if (error.code !== 'cancelled')
          showToast('error', await describeError(error, fallbackCode));
      },
    };
  }, [t, fileStore, haptics]);
}
