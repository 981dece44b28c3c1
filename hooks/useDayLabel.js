// Names a day relative to today.
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/LocaleContext';
import { countCalendarDays, toCalendarDay } from '@/domain/calendarDays';

import { useToday } from './useClock';

/** Returns formatDayLabel(instant): "Today", "Yesterday" or the date. */
export function useDayLabel() {
  const { t } = useTranslation();
  const { formatShortDay } = useFormatter();
  const today = useToday();

  return function formatDayLabel(instant) {
    const day = toCalendarDay(new Date(instant));
    const dayCount = countCalendarDays(day, today);
    if (dayCount === 0) return t('common.today');
    return dayCount === 1 ? t('common.yesterday') : formatShortDay(day, today);
  };
}
