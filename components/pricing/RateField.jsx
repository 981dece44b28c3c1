// The rate of one currency pair, its Update button and where it came from.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useFormatter } from '@/context/LocaleContext';
import { isRateOutdated, MANUAL_RATE_SOURCE, SAMPLE_RATE_SOURCE } from '@/domain/rates';
import { useClockValue } from '@/hooks/useClock';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../fields/TextField';
import { Columns } from '../Row';

const CAPTION_KEYS_BY_SOURCE = {
  [MANUAL_RATE_SOURCE]: 'rate.typed',
  [SAMPLE_RATE_SOURCE]: 'rate.sample',
};

function RateCaption({ storedRate }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const formatDayLabel = useDayLabel();
  const isOutdated = useClockValue((now) => isRateOutdated(storedRate, now));
  const { source, fetchedAt } = storedRate;
  return (
    <AppText variant="caption" color="textSecondary">
      {t(CAPTION_KEYS_BY_SOURCE[source] ?? 'rate.fetched', {
        day: formatDayLabel(fetchedAt),
        time: formatTime(new Date(fetchedAt)),
      })}
      {isOutdated && (
        <AppText variant="captionStrong" color="warning">
          {` · ${t('rate.outdated')}`}
        </AppText>
      )}
    </AppText>
  );
}

/** rateInput comes from useRateInputs. Equal currencies need no rate, so nothing is rendered. */
export function RateField({ rateInput }) {
  const { t } = useTranslation();
  const isSmallWindow = useIsSmallWindow();
  const { fromCurrency, toCurrency, storedRate, text } = rateInput;
  if (fromCurrency === toCurrency) return null;

  return (
    <View style={styles.container}>
      <Columns>
        <TextField
          label={`1 ${fromCurrency} =`}
          accessibilityLabel={t('rate.label', { fromCurrency, toCurrency })}
          isNumeric
          value={text}
          placeholder={t('rate.placeholder')}
          unit={toCurrency}
          errorCode={rateInput.errorCode}
          onChangeText={rateInput.changeText}
          onBlur={rateInput.finishEditing}
        />
        <Button
          label={t('rate.update')}
          icon={isSmallWindow ? null : 'refresh'}
          variant="secondary"
          isBusy={rateInput.isUpdating}
          onPress={rateInput.fetchRate}
          style={styles.button}
        />
      </Columns>
      {storedRate ? (
        <RateCaption storedRate={storedRate} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t('rate.missing')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: { minHeight: 54, paddingHorizontal: spacing.sm },
});
