import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import memoize from 'lodash/memoize';

/** A local `YYYY-MM-DD` date. It never passes through UTC, and it compares correctly as a string. */
export type CalendarDate = string;

const DATE_STYLES = {
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const getDateFormatter = memoize(
  (locale: string, style: DateStyle): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  (locale, style) => `${locale} ${style}`,
);

export function getCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local midnight of `date`. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** Returns `YYYY-MM`. */
export function getMonthKey(date: CalendarDate): string {
  return date.slice(0, 7);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

export function formatCalendarDate(
  date: CalendarDate,
  locale: string,
  style: DateStyle = 'monthDayYear',
): string {
  // A cached formatter keeps its time zone when the phone changes zone. Fixing the same zone for
  // the instant and the formatter means that no offset is ever applied.
  return getDateFormatter(locale, style).format(new Date(`${date}T00:00:00Z`));
}

/** Omits the year when it is the year of `today`. */
export function formatShortDate(date: CalendarDate, locale: string, today: CalendarDate): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatCalendarDate(date, locale, isCurrentYear ? 'monthDay' : 'monthDayYear');
}
