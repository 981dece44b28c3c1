// The Calculator tab: a price from a cost, or the cost behind a total.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { PendingQueryState } from '@/components/EmptyState';
import { TabScreen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { radii, spacing } from '@/constants/layout';
import { useOverlays } from '@/context/OverlayContext';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { getCalcPreset } from '@/database/settingsRepository';
import { CALCULATOR_MODES } from '@/domain/calculator';
import { createItem } from '@/domain/items';
import { useCalculatorForm } from '@/hooks/useCalculatorForm';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { CalculatorInputs } from './CalculatorInputs';
import { NewItemSheet } from './NewItemSheet';
import { PriceBreakdown } from './PriceBreakdown';
import { ResultCard } from './ResultCard';

// The result card sticks to the top, so that it stays visible while the user types.
const STICKY_CHILD_INDICES = [1];

function CalculatorForm({ storedPreset }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { generateId } = useServices();
  const { showOverlay } = useOverlays();
  const { form, rateInput, result, promptKey, changeMode, changePair } =
    useCalculatorForm(storedPreset);
  const { mode } = form.values;

  function saveAsItem() {
    const { unitPrice, currency, includedTaxPct } = result;
    const price = unitPrice.toString();
    const { quantity } = form.data;
    const item = createItem({ id: generateId(), price, currency, quantity, includedTaxPct });
    showOverlay(NewItemSheet, { item });
  }

  return (
    <ScreenScrollView hasBottomBar stickyHeaderIndices={STICKY_CHILD_INDICES}>
      <View style={styles.modeControl}>
        <SegmentedControl
          label={t('calculator.mode')}
          options={CALCULATOR_MODES.map((value) => ({
            value,
            label: t(`calculator.${value}.mode`),
          }))}
          value={mode}
          onChange={changeMode}
        />
      </View>
      <View style={styles.stickyResult}>
        <ResultCard preset={form.data} result={result} promptKey={promptKey} />
      </View>
      <CalculatorInputs form={form} rateInput={rateInput} onChangePair={changePair} />
      {result && <PriceBreakdown preset={form.data} rate={rateInput.rate} result={result} />}
      <Button
        label={t('calculator.saveAsItem')}
        icon="bookmark-outline"
        disabled={!result}
        onPress={saveAsItem}
      />
    </ScreenScrollView>
  );
}

export function CalculatorScreen() {
  const { t } = useTranslation();
  const presetQuery = useDatabaseQuery(['calcPreset'], getCalcPreset);
  return (
    <TabScreen title={t('calculator.title')}>
      {presetQuery.data ? (
        <CalculatorForm storedPreset={presetQuery.data} />
      ) : (
        <PendingQueryState query={presetQuery} />
      )}
    </TabScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The gap below the control is the sticky view's own padding, which stays when it sticks.
  modeControl: { marginBottom: -spacing.md },
  stickyResult: {
    paddingTop: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.background,
  },
}));
