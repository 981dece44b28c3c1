// A label with its amount at the right edge. An amount that does not fit moves to its own line.
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';

export function AmountRow({ label, detail, amountText, markerColor, variant = 'body', color }) {
  return (
    <View accessible role="group" aria-label={`${label} ${amountText}`} style={styles.row}>
      <View style={styles.label}>
        {markerColor && <View style={[styles.marker, { backgroundColor: markerColor }]} />}
        <AppText variant={variant} color={color} style={styles.labelText}>
          {label}
          {detail && (
            <AppText variant="caption" color="textSecondary">
              {`  ${detail}`}
            </AppText>
          )}
        </AppText>
      </View>
      <AppText variant={variant} color={color} isNumeric style={styles.amount}>
        {amountText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  labelText: { flexShrink: 1 },
  // The outline keeps the darkest marker visible on the dark theme's card.
  marker: { width: 12, height: 12, borderRadius: 6, borderWidth: 1, borderColor: 'white' },
  amount: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
