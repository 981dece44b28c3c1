// Local calendar days, stored as yyyy-MM-dd. They compare correctly as strings.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export function toCalendarDay(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight of day. `new Date(day)` would return UTC midnight. */
export function parseCalendarDay(day) {
  return parseISO(day);
}

export function addCalendarDays(day, dayCount) {
  return toCalendarDay(addDays(parseCalendarDay(day), dayCount));
}

export function countCalendarDays(startDay, endDay) {
  return differenceInCalendarDays(parseCalendarDay(endDay), parseCalendarDay(startDay));
}

export function getCalendarYear(day) {
  return parseCalendarDay(day).getFullYear();
}
