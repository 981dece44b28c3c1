// The popup after the first launch of a version. A fresh install gets it as a welcome.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BulletList } from '@/components/BulletList';
import { Illustration } from '@/components/Illustration';
import { useChoiceDialog } from '@/components/overlays/ChoiceDialog';
import { RELEASES } from '@/constants/releaseNotes';
import { useSettings, useStorage } from '@/context/StorageContext';
import { changeSettings } from '@/operations/settings';

const POPUP_NOTE_COUNT = 3;

export function useWhatsNew() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storage = useStorage();
  const { lastSeenVersion } = useSettings();
  const { askChoice } = useChoiceDialog();

  function showPopup() {
    const isFreshInstall = lastSeenVersion === null;
    // The first release's notes describe the whole app, so they are also the welcome.
    const { notesKey } = RELEASES[isFreshInstall ? RELEASES.length - 1 : 0];
    const notes = t(`releases.${notesKey}`, { returnObjects: true });
    return askChoice({
      artwork: (
        <View style={styles.artwork}>
          <Illustration name="photos" size={104} />
        </View>
      ),
      title: isFreshInstall
        ? t('versions.welcome')
        : t('versions.whatsNew', { version: storage.appVersion }),
      content: <BulletList texts={notes.slice(0, POPUP_NOTE_COUNT)} />,
      choices: [
        { value: 'start', label: t(isFreshInstall ? 'versions.start' : 'common.ok') },
        { value: 'details', label: t('versions.details'), variant: 'plain' },
      ],
      cancelLabel: null,
    });
  }

  return async function showWhatsNewOnce() {
    if (lastSeenVersion === storage.appVersion) return;
    const [choice] = await Promise.all([
      showPopup(),
      changeSettings(storage, { lastSeenVersion: storage.appVersion }),
    ]);
    if (choice === 'details') navigation.navigate('VersionCentre');
  };
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center' },
});
