// A field that opens a picker.
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

export function SelectField({
  label,
  valueText,
  variant = 'value',
  showsChevron = true,
  ...props
}) {
  return (
    <FieldFrame
      Container={Touchable}
      label={label}
      aria-label={`${label}, ${valueText}`}
      {...props}
    >
      <Row style={styles.row}>
        <AppText variant={variant} style={styles.value}>
          {valueText}
        </AppText>
        {showsChevron && <Icon name="chevron-down" size={14} color="textSecondary" />}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 22, gap: spacing.xs },
  value: { flexShrink: 1 },
});
