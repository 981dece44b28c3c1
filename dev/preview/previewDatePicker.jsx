// The browser's own date input, in place of the native calendar.
import { parseCalendarDay, toCalendarDay } from '@/domain/calendarDays';

function BrowserDatePicker({ date, minimumDate, onChange }) {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={toCalendarDay(date)}
      min={minimumDate && toCalendarDay(minimumDate)}
      onChange={({ target }) => target.value && onChange(parseCalendarDay(target.value))}
      style={{ font: '20px Inter_500Medium', margin: 16, padding: 12, borderRadius: 14 }}
    />
  );
}

export const previewDatePicker = { isDialog: false, Picker: BrowserDatePicker };
