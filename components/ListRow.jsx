// A pressable row of a settings group or an option sheet.
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { LabelledValue } from './LabelledValue';
import { Touchable } from './Touchable';

export function ListRow({
  icon,
  leading,
  label,
  description,
  value,
  trailing,
  isDestructive,
  ...props
}) {
  const labelView = (
    <>
      <AppText variant="label" numberOfLines={3} color={isDestructive ? 'error' : 'text'}>
        {label}
      </AppText>
      {Boolean(description) && (
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      )}
    </>
  );
  return (
    <Touchable
      aria-label={[label, description, value].filter(Boolean).join(', ')}
      style={styles.row}
      {...props}
    >
      {leading}
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'error' : 'primary'} />}
      {value ? (
        <LabelledValue label={labelView} style={styles.texts}>
          <AppText color="textSecondary">{value}</AppText>
        </LabelledValue>
      ) : (
        <View style={styles.texts}>{labelView}</View>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
});
