// The frame of every sheet. Render it inside an overlay.
import GorhomBottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, radii, spacing } from '@/constants/layout';
import { OVERLAY_ANIMATION_DURATION_MS, useCurrentOverlay } from '@/context/OverlayContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { useBackButton } from '@/hooks/useBackButton';
import { useLatestCallback } from '@/hooks/useLatestCallback';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useChoiceDialog } from './ChoiceDialog';

const LIST_SNAP_POINTS = ['92%'];
const ANIMATION_CONFIG = { duration: OVERLAY_ANIMATION_DURATION_MS };

function SheetHeader({ title, subtitle, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText variant="heading" role="heading" isCompact style={styles.title}>
          {title}
        </AppText>
        <IconButton
          label={t('common.close')}
          icon="close"
          color="textSecondary"
          onPress={onClose}
        />
      </View>
      {subtitle && (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

/**
 * A sheet fits its content and scrolls. With `isList` it is tall, and children supply their own
 * BottomSheetFlatList. With `hasChanges`, closing asks first.
 */
export function BottomSheet({ title, subtitle, hasChanges = false, isList = false, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { isClosing, closeOverlay } = useCurrentOverlay();
  const { confirmAction } = useChoiceDialog();
  const animationConfigs = useBottomSheetTimingConfigs(ANIMATION_CONFIG);
  const sheetRef = useRef(null);

  const requestClose = useLatestCallback(async () => {
    const canClose =
      !hasChanges ||
      (await confirmAction({
        title: t('unsaved.discardTitle'),
        message: t('unsaved.discardMessage'),
        confirmLabel: t('unsaved.discard'),
        cancelLabel: t('unsaved.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) closeOverlay();
  });
  useBackButton(requestClose, !isClosing);

  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    sheetRef.current.close();
  }, [isClosing]);

  // pressBehavior 0 keeps the sheet open, which leaves the decision to requestClose.
  const renderBackdrop = useCallback(
    (props) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={0}
        onPress={requestClose}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      />
    ),
    [requestClose],
  );

  const header = <SheetHeader title={title} subtitle={subtitle} onClose={requestClose} />;
  return (
    <GorhomBottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={animationConfigs}
      snapPoints={isList ? LIST_SNAP_POINTS : undefined}
      enableDynamicSizing={!isList}
      enablePanDownToClose={!hasChanges}
      keyboardBehavior={isList ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.sm}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      backdropComponent={renderBackdrop}
      onClose={() => closeOverlay()}
    >
      {isList ? (
        <View style={[styles.content, styles.listContent, { paddingBottom: insets.bottom }]}>
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={StyleSheet.flatten([
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ])}
        >
          {header}
          {children}
        </BottomSheetScrollView>
      )}
    </GorhomBottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { borderRadius: radii.panel, backgroundColor: colors.surface },
  handle: { width: 40, backgroundColor: colors.border },
  content: { gap: 10, paddingHorizontal: spacing.lg },
  listContent: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
}));
