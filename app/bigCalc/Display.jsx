// Big Calc's display: the mode chips, the expression and its live result.
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';
import { useFormatter } from '@/context/LocaleContext';
import { useSettings, useStorage } from '@/context/StorageContext';
import { getEntryTexts, isSingleValue } from '@/domain/keypad/entries';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFittedFontSize } from '@/hooks/useFittedFontSize';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { useToast } from '@/hooks/useToast';
import { changeSettings } from '@/operations/settings';

const MIN_FONT_SIZE_RATIO = 0.5;

/** One line that shrinks to half its size, and then scrolls with its end in view. */
function DisplayLine({ text, label, maxFontSize, variant, color }) {
  const scrollViewRef = useRef(null);
  const minFontSize = maxFontSize * MIN_FONT_SIZE_RATIO;
  const { fontSize, onLayout } = useFittedFontSize(text, {
    maxFontSize,
    minFontSize,
    maxFontScale: 1,
  });
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={onLayout}
      onContentSizeChange={() => scrollViewRef.current.scrollToEnd({ animated: false })}
      style={[styles.line, { height: maxFontSize * 1.25 }]}
      contentContainerStyle={styles.lineContent}
    >
      <AppText
        aria-label={text && `${label} ${text}`}
        variant={variant}
        color={color}
        isNumeric
        maxFontSizeMultiplier={1}
        numberOfLines={1}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {text}
      </AppText>
    </ScrollView>
  );
}

function ModeChips({ onOpenMenu }) {
  const { t } = useTranslation();
  const storage = useStorage();
  const { keypadLayout, angleUnit } = useSettings();
  const { showError } = useToast();
  const isScientific = keypadLayout === 'scientific';
  const saveMode = (changes) => changeSettings(storage, changes).catch(showError);

  return (
    <Row style={styles.chips}>
      <Chip
        label={t('bigCalc.scientific')}
        isSelected={isScientific}
        isCompact
        onPress={() => saveMode({ keypadLayout: isScientific ? 'basic' : 'scientific' })}
      />
      {isScientific && (
        <Chip
          label={t(`bigCalc.angleUnits.${angleUnit}`)}
          isCompact
          onPress={() => saveMode({ angleUnit: angleUnit === 'degrees' ? 'radians' : 'degrees' })}
        />
      )}
      <IconButton
        label={t('bigCalc.menu')}
        icon="ellipsis-horizontal"
        color="textSecondary"
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </Row>
  );
}

export function Display({ keypad, onOpenMenu }) {
  const { t } = useTranslation();
  const { formatExpression } = useFormatter();
  const isSmallWindow = useIsSmallWindow();
  const { entries, value, calculation, errorCode } = keypad;
  const mainText = formatExpression(getEntryTexts(entries).join('')) || '0';
  const errorText = errorCode && t(errorCode === 'tooLong' ? 'bigCalc.tooLong' : 'bigCalc.error');
  useAnnouncement(errorText || (calculation && `${t('bigCalc.result')} ${mainText}`));

  const secondaryLineProps = { variant: 'body', maxFontSize: isSmallWindow ? 17 : 24 };
  const liveText = value && !isSingleValue(entries) ? formatExpression(value) : '';
  return (
    <Card style={[styles.card, isSmallWindow && styles.smallCard]}>
      <ModeChips onOpenMenu={onOpenMenu} />
      <View>
        {calculation && (
          <DisplayLine
            text={`${formatExpression(calculation.expression)} =`}
            label={t('bigCalc.expression')}
            color="textSecondary"
            {...secondaryLineProps}
          />
        )}
        <DisplayLine
          text={mainText}
          label={t(calculation ? 'bigCalc.result' : 'bigCalc.expression')}
          variant="key"
          maxFontSize={isSmallWindow ? 32 : 46}
        />
        {!calculation && (
          <DisplayLine
            text={errorText || liveText}
            label={t('bigCalc.result')}
            color={errorText ? 'error' : 'textSecondary'}
            {...secondaryLineProps}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 0,
    marginHorizontal: spacing.xs,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  smallCard: { marginBottom: 2, paddingTop: 0, paddingBottom: spacing.xs },
  chips: { marginRight: -spacing.md },
  menuButton: { marginLeft: 'auto' },
  line: { flexGrow: 0 },
  lineContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
