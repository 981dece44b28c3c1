// A round button with only an icon. label is read by screen readers.
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ label, icon, color = 'primary', background, style, ...props }) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon name={icon} size={background ? 20 : 24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
