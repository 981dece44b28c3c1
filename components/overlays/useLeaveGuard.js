// Protects a screen's form: leaving with changes asks first, and going to the background saves.
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackButton } from '@/hooks/useBackButton';
import { useBackgroundHandler } from '@/hooks/useBackgroundHandler';
import { useToast } from '@/hooks/useToast';

import { useChoiceDialog } from './ChoiceDialog';

/**
 * saveForm resolves to a truthy value once the form is stored. requestLeave serves the header's
 * back button, and Android's calls it too. runDeletion(deleteRecord) deletes and then leaves.
 */
export function useLeaveGuard({ form, saveForm, runAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askChoice } = useChoiceDialog();
  const { showError } = useToast();
  // A background save during a deletion would write the record back.
  const isDeletingRef = useRef(false);

  async function canLeave() {
    if (!form.hasChanges) return true;
    const choice = await askChoice({
      title: t('unsaved.saveTitle'),
      message: t('unsaved.saveMessage'),
      cancelLabel: t('unsaved.keepEditing'),
      choices: [
        { value: 'save', label: t('common.save') },
        { value: 'discard', label: t('unsaved.discard'), variant: 'danger' },
      ],
    });
    return choice === 'save' ? saveForm() : choice === 'discard';
  }

  const requestLeave = () =>
    runAction('leave', async () => {
      if (await canLeave()) navigation.goBack();
    });

  async function runDeletion(deleteRecord) {
    isDeletingRef.current = true;
    try {
      await deleteRecord();
      navigation.goBack();
    } catch (error) {
      isDeletingRef.current = false;
      throw error;
    }
  }

  useBackButton(requestLeave);
  useBackgroundHandler(() => {
    if (form.hasChanges && form.isValid && !isDeletingRef.current) saveForm().catch(showError);
  });
  return { requestLeave, runDeletion };
}
