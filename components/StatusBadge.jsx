// The status of an item or a quote.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { statusColors } from '@/constants/colors';
import { radii } from '@/constants/layout';

import { AppText } from './AppText';

export function StatusBadge({ status, style }) {
  const { t } = useTranslation();
  const { background, text } = statusColors[status];
  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      <AppText variant="smallStrong" isCompact style={{ color: text }}>
        {t(`statuses.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.pill },
});
