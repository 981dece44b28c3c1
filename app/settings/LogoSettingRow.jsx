// Chooses, replaces or removes the logo that PDFs show beside the business header.
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { useOptionPicker } from '@/components/overlays/OptionSheet';
import { usePhotoSources } from '@/components/overlays/usePhotoSources';
import { useSettings, useStorage } from '@/context/StorageContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { useActionRunner } from '@/hooks/useActionRunner';
import { getImageUri } from '@/operations/imageFiles';
import { replaceLogo } from '@/operations/photos';

import { SettingsRow } from './SettingsGroup';

export function LogoSettingRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const storage = useStorage();
  const uri = getImageUri(storage, useSettings().logoPath);
  const pickOption = useOptionPicker();
  const { pickPhotos } = usePhotoSources();
  const { runAction } = useActionRunner();

  function askForChange() {
    return pickOption({
      title: t('settings.logo'),
      options: [
        { value: 'choose', label: t('settings.replaceLogo'), icon: 'images-outline' },
        {
          value: 'remove',
          label: t('settings.removeLogo'),
          icon: 'trash-outline',
          isDestructive: true,
        },
      ],
    });
  }

  async function changeLogo() {
    const change = uri ? await askForChange() : 'choose';
    if (change === 'remove') await replaceLogo(storage, null);
    if (change === 'choose') {
      const [pickedUri] = await pickPhotos(1);
      if (pickedUri) await replaceLogo(storage, pickedUri);
    }
  }

  return (
    <SettingsRow
      icon="image-outline"
      label={t('settings.logo')}
      value={uri ? null : t('common.none')}
      preview={
        uri && <Image source={{ uri }} contentFit="contain" style={styles.logo} aria-hidden />
      }
      onPress={() => runAction('logo', changeLogo)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The PDF is white, so the preview is too.
  logo: { width: 36, height: 36, borderRadius: 8, backgroundColor: colors.accentButton },
}));
