// The Big Calc tab: a display over a keypad that fills the screen.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOptionPicker } from '@/components/overlays/OptionSheet';
import { HeaderButton, TabScreen } from '@/components/Screen';
import { spacing } from '@/constants/layout';
import { useFormatter } from '@/context/LocaleContext';
import { useOverlays } from '@/context/OverlayContext';
import { useSettings, useStorage } from '@/context/StorageContext';
import {
  convertResultToPrice,
  formatCopiedValue,
  parsePastedNumber,
} from '@/domain/keypad/clipboardNumbers';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useCopyText } from '@/hooks/useCopyText';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { useKeypad } from '@/hooks/useKeypad';
import { useToast } from '@/hooks/useToast';
import { sendPriceToCalculator } from '@/operations/settings';

import { Display } from './Display';
import { HistorySheet } from './HistorySheet';
import { BasicKeys, ScientificKeys } from './Keypad';

/** Returns the handler of the menu with Copy, Paste and "Use as price". */
function useValueMenu({ value, insertValue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storage = useStorage();
  const { decimalSeparator } = useFormatter();
  const { showProblem } = useToast();
  const pickOption = useOptionPicker();
  const copyText = useCopyText();
  const { runAction } = useActionRunner();

  const menuActions = {
    copyResult: () => copyText(formatCopiedValue(value, decimalSeparator)),

    async pasteNumber() {
      const result = parsePastedNumber(await storage.clipboard.readText(), decimalSeparator);
      if (!result.errorCode) insertValue(result);
      else if (result.errorCode === 'ambiguousSeparator') showProblem(t('bigCalc.pasteAmbiguous'));
      else showProblem(t('bigCalc.pasteFailed'));
    },

    async sendToCalculator() {
      const { value: price, errorCode } = convertResultToPrice(value);
      if (errorCode) {
        showProblem(t(`validation.${errorCode}`));
        return;
      }
      await sendPriceToCalculator(storage, price);
      navigation.navigate('Calculator');
    },
  };

  async function openMenu() {
    const actionName = await pickOption({
      title: t('bigCalc.title'),
      options: [
        value && { value: 'copyResult', label: t('common.copyResult'), icon: 'copy-outline' },
        { value: 'pasteNumber', label: t('bigCalc.paste'), icon: 'clipboard-outline' },
        value && {
          value: 'sendToCalculator',
          label: t('bigCalc.sendToCalculator'),
          icon: 'pricetag-outline',
        },
      ],
    });
    await menuActions[actionName]?.();
  }

  return () => runAction('menu', openMenu);
}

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
