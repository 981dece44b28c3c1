// The Big Calc tab: a display over a keypad that fills the screen.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderButton, TabScreen } from '@/components/Screen';
import { spacing } from '@/constants/layout';
import { useOverlays } from '@/context/OverlayContext';
import { useSettings } from '@/context/StorageContext';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { useKeypad } from '@/hooks/useKeypad';

import { Display } from './Display';
import { HistorySheet } from './HistorySheet';
import { BasicKeys, ScientificKeys } from './Keypad';
import { useValueMenu } from './useValueMenu';

export function BigCalcScreen() {
  const { t } = useTranslation();
  const { keypadLayout } = useSettings();
  const { showOverlay } = useOverlays();
  const isSmallWindow = useIsSmallWindow();
  const keypad = useKeypad();
  const openValueMenu = useValueMenu(keypad);

  async function openHistory() {
    const entry = await showOverlay(HistorySheet);
    if (entry) keypad.insertValue({ value: entry.result, unroundedValue: entry.unroundedResult });
  }

  return (
    <TabScreen
      title={t('bigCalc.title')}
      actions={
        <HeaderButton label={t('history.title')} icon="time-outline" onPress={openHistory} />
      }
    >
      <View style={[styles.content, isSmallWindow && styles.smallContent]}>
        <Display keypad={keypad} onOpenMenu={openValueMenu} />
        {keypadLayout === 'scientific' && <ScientificKeys onPressKey={keypad.pressKey} />}
        <BasicKeys onPressKey={keypad.pressKey} />
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  smallContent: { paddingTop: 10, paddingBottom: 2 },
});
