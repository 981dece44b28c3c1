// The number of items, photos and quotes in a backup or on the phone.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { radii, spacing } from '@/constants/layout';

export function BackupCounts({ title, counts, background = 'primaryContainer' }) {
  const { t } = useTranslation();
  return (
    <Card background={background} accessible style={styles.card}>
      <AppText variant="captionStrong">{title}</AppText>
      <AppText>{t('counts.items', { count: counts.itemCount })}</AppText>
      <AppText>{t('counts.photos', { count: counts.photoCount })}</AppText>
      <AppText>{t('counts.quotes', { count: counts.quoteCount })}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2, padding: spacing.md, borderRadius: radii.field },
});
