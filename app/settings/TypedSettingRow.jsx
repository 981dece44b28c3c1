// A settings row whose value is typed.
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/context/OverlayContext';

import { SettingsRow } from './SettingsGroup';
import { SettingSheet } from './SettingSheet';

/** Opens a sheet with one field that holds inputText. */
export function TypedSettingRow({ name, icon, value, inputText, fieldProps }) {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  return (
    <SettingsRow
      icon={icon}
      label={t(`fields.${name}`)}
      value={value}
      onPress={() => showOverlay(SettingSheet, { name, inputText, fieldProps })}
    />
  );
}
