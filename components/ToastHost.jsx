// Renders toasts at the top, where the keyboard and sheets cannot cover them. A tap dismisses one.
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Toasts sit below the header, so that its buttons stay reachable.
const TOAST_TOP_OFFSET = 64;
const NO_ANIMATION = { type: 'timing', duration: 0 };

function ToastCard({ icon, message }) {
  const styles = useStyles();
  return (
    <Touchable role="alert" onPress={() => Toast.hide()} style={styles.card}>
      <Icon name={icon} color="onInverseSurface" />
      <AppText variant="label" color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
    </Touchable>
  );
}

function createToastRenderer(icon) {
  return function renderToast({ text1, isVisible }) {
    return isVisible ? <ToastCard icon={icon} message={text1} /> : null;
  };
}

const TOAST_RENDERERS = {
  success: createToastRenderer('checkmark-circle'),
  info: createToastRenderer('information-circle'),
  error: createToastRenderer('alert-circle'),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_RENDERERS}
      topOffset={insets.top + TOAST_TOP_OFFSET}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}));
