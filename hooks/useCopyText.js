// Copies text and confirms it with a toast. The returned function resolves to whether it succeeded.
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';

import { useToast } from './useToast';

export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showSuccess, showError } = useToast();

  return async function copyText(text) {
    try {
      await clipboard.writeText(text);
      showSuccess(t('common.copied'));
      return true;
    } catch (error) {
      await showError(error, 'copyFailed');
      return false;
    }
  };
}
