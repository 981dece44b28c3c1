// A field that opens the native date picker and reports a local calendar day.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SelectField } from '@/components/fields/SelectField';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useFormatter } from '@/context/LocaleContext';
import { useOverlays } from '@/context/OverlayContext';
import { useServices } from '@/context/ServicesContext';
import { useColors } from '@/context/ThemeContext';
import { parseCalendarDay, toCalendarDay } from '@/domain/calendarDays';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';

// The system draws this dialog.
function DatePickerDialog({ Picker, date, minimumDate, onClose }) {
  return (
    <Picker date={date} minimumDate={minimumDate} onChange={onClose} onDismiss={() => onClose()} />
  );
}

// The calendar also reports a change of month, so only Done closes the sheet.
function DatePickerSheet({ Picker, label, date: initialDate, minimumDate, onClose }) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const colors = useColors();
  const [date, setDate] = useState(initialDate);
  return (
    <BottomSheet title={label}>
      <View style={styles.calendar}>
        <Picker
          date={date}
          minimumDate={minimumDate}
          language={language}
          accentColor={colors.primary}
          onChange={setDate}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onClose(date)} />
    </BottomSheet>
  );
}

export function DateField({ label, day, minimumDay, errorCode, onChange }) {
  const { datePicker } = useServices();
  const isSmallWindow = useIsSmallWindow();
  const { formatDay } = useFormatter();
  const { showOverlay } = useOverlays();

  async function pickDay() {
    const pickedDate = await showOverlay(datePicker.isDialog ? DatePickerDialog : DatePickerSheet, {
      Picker: datePicker.Picker,
      label,
      date: parseCalendarDay(minimumDay > day ? minimumDay : day),
      minimumDate: minimumDay && parseCalendarDay(minimumDay),
    });
    if (pickedDate) onChange(toCalendarDay(pickedDate));
  }

  return (
    <SelectField
      variant={isSmallWindow ? 'captionStrong' : 'value'}
      label={label}
      valueText={formatDay(day)}
      errorCode={errorCode}
      showsChevron={false}
      onPress={pickDay}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { alignItems: 'center' },
});
