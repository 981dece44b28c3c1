// Horizontal layouts.
import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/layout';

const MIN_COLUMN_WIDTH = 120;

export function Row({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

/** Equal columns that stack when the text size leaves them too narrow. */
export function Columns({ minColumnWidth = MIN_COLUMN_WIDTH, style, children }) {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexBasis: minColumnWidth * fontScale };
  return (
    <View style={[styles.columns, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.column, columnStyle]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
