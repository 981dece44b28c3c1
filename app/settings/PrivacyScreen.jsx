// What stays on the phone and what leaves it.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { DetailScreen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { spacing } from '@/constants/layout';

const ICONS_BY_TOPIC = {
  storage: 'phone-portrait-outline',
  network: 'globe-outline',
  photos: 'images-outline',
  exports: 'share-outline',
  deviceBackup: 'cloud-outline',
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('privacy.title')}>
      <ScreenScrollView>
        {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
          <Card key={topic} style={styles.card}>
            <Row>
              <Icon name={icon} size={22} color="primary" />
              <AppText variant="value" role="heading" style={styles.title}>
                {t(`privacy.${topic}.title`)}
              </AppText>
            </Row>
            <AppText color="textSecondary">{t(`privacy.${topic}.text`)}</AppText>
          </Card>
        ))}
      </ScreenScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  title: { flex: 1 },
});
