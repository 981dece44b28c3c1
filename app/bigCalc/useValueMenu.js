// Big Calc's menu: copy the result, paste a number, or use the result as a price.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOptionPicker } from '@/components/overlays/OptionSheet';
import { useFormatter } from '@/context/LocaleContext';
import { useStorage } from '@/context/StorageContext';
import {
  convertResultToPrice,
  formatCopiedValue,
  parsePastedNumber,
} from '@/domain/keypad/clipboardNumbers';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useCopyText } from '@/hooks/useCopyText';
import { useToast } from '@/hooks/useToast';
import { sendPriceToCalculator } from '@/operations/settings';

export function useValueMenu({ value, insertValue }) {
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
