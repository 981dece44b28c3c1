// A label beside a right-aligned value. The value moves to its own line when both do not fit.
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/layout';

/** With minLabelWidth, the label gives way down to that width before the value moves. */
export function LabelledValue({ label, minLabelWidth, style, children, ...props }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, style]} {...props}>
      <View style={[styles.label, minLabelWidth && { flexBasis: minLabelWidth * fontScale }]}>
        {label}
      </View>
      <View style={styles.value}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, marginLeft: 'auto' },
});
