// Settings: defaults, quote details, appearance, backup and information about the app.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOptionPicker } from '@/components/overlays/OptionSheet';
import { DetailScreen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useSettings, useStorage } from '@/context/StorageContext';
import { LANGUAGE_SETTINGS, THEME_SETTINGS } from '@/domain/settings';
import { useActionRunner } from '@/hooks/useActionRunner';
import { changeSettings } from '@/operations/settings';

import { BackupSettings } from './BackupSettings';
import { DefaultSettings } from './DefaultSettings';
import { QuoteSettings } from './QuoteSettings';
import { SettingsGroup, SettingsRow } from './SettingsGroup';

function ChoiceSettingRow({ name, icon, values }) {
  const { t } = useTranslation();
  const storage = useStorage();
  const selectedValue = useSettings()[name];
  const pickOption = useOptionPicker();
  const { runAction } = useActionRunner();
  const label = t(`settings.${name}`);
  const getValueLabel = (value) => t(`settings.choices.${value}`);

  async function changeChoice() {
    const options = values.map((value) => ({ value, label: getValueLabel(value) }));
    const value = await pickOption({ title: label, options, selectedValue });
    if (value) await changeSettings(storage, { [name]: value });
  }

  return (
    <SettingsRow
      icon={icon}
      label={label}
      value={getValueLabel(selectedValue)}
      onPress={() => runAction(name, changeChoice)}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useStorage();
  return (
    <DetailScreen title={t('settings.title')}>
      <ScreenScrollView>
        <DefaultSettings />
        <QuoteSettings />
        <BackupSettings />
        <SettingsGroup title={t('settings.displayGroup')}>
          <ChoiceSettingRow name="language" icon="language-outline" values={LANGUAGE_SETTINGS} />
          <ChoiceSettingRow name="theme" icon="contrast-outline" values={THEME_SETTINGS} />
        </SettingsGroup>
        <SettingsGroup title={t('settings.aboutGroup')}>
          <SettingsRow
            icon="sparkles-outline"
            label={t('versions.title')}
            value={appVersion}
            onPress={() => navigation.navigate('VersionCentre')}
          />
          <SettingsRow
            icon="lock-closed-outline"
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </SettingsGroup>
      </ScreenScrollView>
    </DetailScreen>
  );
}
