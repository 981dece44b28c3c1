// The notes of every release.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BulletList } from '@/components/BulletList';
import { Card } from '@/components/Card';
import { DetailScreen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { spacing } from '@/constants/layout';
import { RELEASES } from '@/constants/releaseNotes';
import { useFormatter } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';

export function VersionCentreScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { appVersion } = useServices();
  return (
    <DetailScreen title={t('versions.title')}>
      <ScreenScrollView>
        {RELEASES.map(({ version, date, notesKey }) => (
          <Card key={version} style={styles.card}>
            <View>
              <AppText variant="heading" role="heading">
                {t('versions.version', { version })}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {formatDay(date)}
                {version === appVersion && ` · ${t('versions.installed')}`}
              </AppText>
            </View>
            <BulletList texts={t(`releases.${notesKey}`, { returnObjects: true })} />
          </Card>
        ))}
      </ScreenScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});
