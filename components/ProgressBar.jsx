// Determinate progress, where fraction is between 0 and 1.
import { View } from 'react-native';

import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

export function ProgressBar({ label, fraction }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, styles.remainder]} />
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6 },
  fill: {
    position: 'absolute',
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  remainder: { width: '100%', opacity: 0.2 },
}));
