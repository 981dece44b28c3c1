// Edits one typed setting.
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormField } from '@/components/fields/FormField';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useFormatter } from '@/context/LocaleContext';
import { useSettings, useStorage } from '@/context/StorageContext';
import { createSettingSchemas } from '@/domain/settings';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { changeDefaults } from '@/operations/settings';

export function SettingSheet({ name, inputText, fieldProps, onClose }) {
  const { t } = useTranslation();
  const storage = useStorage();
  const settings = useSettings();
  const { decimalSeparator } = useFormatter();
  const { runAction, runningActionName } = useActionRunner();
  const form = useSchemaForm({ [name]: inputText }, () =>
    createSettingSchemas(settings, decimalSeparator),
  );

  async function saveAndClose() {
    const submission = form.submitValues();
    if (!submission) return;
    await changeDefaults(storage, submission.data);
    onClose();
  }

  return (
    <BottomSheet
      title={t(`fields.${name}`)}
      subtitle={t(`settings.hints.${name}`)}
      hasChanges={form.hasChanges}
    >
      <FormField form={form} name={name} {...fieldProps} />
      <Button
        label={t('common.save')}
        isBusy={runningActionName === 'save'}
        onPress={() => runAction('save', saveAndClose)}
      />
    </BottomSheet>
  );
}
