// Done and Next, above the keyboard. The iOS decimal pad has no return key.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useActionRunner } from '@/hooks/useActionRunner';

export function PriceEntryBar({ priceEntry }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { runAction } = useActionRunner('loadFailed');
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <BottomBar style={styles.bar}>
        <Button
          label={t('common.done')}
          variant="plain"
          isCompact
          onPress={priceEntry.closeKeyboard}
          style={styles.button}
        />
        <Button
          label={t('items.next')}
          icon="arrow-forward"
          isCompact
          onPress={() => runAction('next', priceEntry.focusNextUnpriced)}
          style={[styles.button, styles.nextButton]}
        />
      </BottomBar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: 6 },
  button: { minHeight: MIN_TOUCH_SIZE },
  nextButton: { minWidth: 132 },
});
