// A rounded block of content.
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

export function Card({ background = 'surface', style, ...props }) {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors[background] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 14, borderRadius: radii.card },
});
