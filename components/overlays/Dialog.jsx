// The frame of every dialog. Render it inside an overlay.
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/layout';
import { useCurrentOverlay } from '@/context/OverlayContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';

import { AppText } from '../AppText';

/** Android's back button calls onCancel. */
export function Dialog({ title, message, artwork, actions, onCancel, children }) {
  const styles = useStyles();
  const isSmallWindow = useIsSmallWindow();
  const insets = useSafeAreaInsets();
  const { isClosing } = useCurrentOverlay();
  useBackButton(onCancel, !isClosing);
  useAnnouncement(title, { announcesInitialText: true });
  if (isClosing) return null;

  return (
    <View style={[styles.layer, { marginTop: insets.top, marginBottom: insets.bottom }]}>
      <View style={[styles.backdrop, { top: -insets.top, bottom: -insets.bottom }]} />
      <View role="dialog" aria-modal aria-label={title} style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>
          {!isSmallWindow && artwork}
          <AppText variant="heading" role="heading" isCompact>
            {title}
          </AppText>
          {message && <AppText color="textSecondary">{message}</AppText>}
          {children}
        </ScrollView>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    opacity: 0.5,
    backgroundColor: colors.backdrop,
  },
  card: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '100%',
    gap: spacing.lg,
    paddingVertical: 20,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  content: { gap: spacing.md, paddingHorizontal: 20 },
  actions: { gap: spacing.sm, paddingHorizontal: 20 },
}));
