// The native date picker: a dialog on Android, and a calendar to embed in a sheet on iOS.
import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

const isDialog = Platform.OS === 'android';

function NativeDatePicker({ date, minimumDate, language, accentColor, onChange, onDismiss }) {
  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? 'default' : 'inline'}
      value={date}
      minimumDate={minimumDate}
      locale={language}
      accentColor={accentColor}
      onValueChange={(_event, selectedDate) => onChange(selectedDate)}
      onDismiss={onDismiss}
    />
  );
}

export const datePicker = { isDialog, Picker: NativeDatePicker };
