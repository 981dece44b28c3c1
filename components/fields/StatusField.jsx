// A field that picks one of statuses.
import { useTranslation } from 'react-i18next';

import { SelectField } from './SelectField';
import { useStatusPicker } from '../overlays/OptionSheet';

export function StatusField({ statuses, status, valueText, onChange }) {
  const { t } = useTranslation();
  const pickStatus = useStatusPicker();

  async function changeStatus() {
    const pickedStatus = await pickStatus(statuses, status);
    if (pickedStatus) onChange(pickedStatus);
  }

  return (
    <SelectField
      label={t('fields.status')}
      valueText={valueText ?? t(`statuses.${status}`)}
      onPress={changeStatus}
    />
  );
}
