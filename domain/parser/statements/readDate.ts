import { casual, GB } from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { setDate } from 'date-fns/setDate';

import { formatCalendarDate, parseCalendarDate } from '@/domain/calendarDate';
import { MAX_DUE_DAYS } from '@/domain/limits';
import type { LineUnit } from '@/domain/lineItem';
import { matchPhrase, type PhraseMatch } from '@/domain/parser/phrase';
import {
  getKey,
  isAmount,
  joinTokens,
  skipKey,
  skipWhile,
  type Tokens,
} from '@/domain/parser/token';
import type { ParserContext } from '@/domain/parser/types';
import { DATE_PHRASES, MONTH_REFERENCES, MONTHS, WEEKDAYS } from '@/domain/parser/vocabulary/dates';
import { ORDINALS } from '@/domain/parser/vocabulary/numbers';

/** `value` is null for a phrase that has the form of a date but names none, such as "June 31". */
export type DateMatch = PhraseMatch<Date | null>;

const DAYS_PER_UNIT: Partial<Record<LineUnit, number>> = { hr: 1 / 24, day: 1, week: 7 };
const NUMERIC_DATE = /^\d+([/.-]\d+){1,2}$/;

function parseDateText(text: string, { referenceDate, locale }: ParserContext): Date | null {
  const isDayFirst = formatCalendarDate('2000-01-22', locale, 'monthDay').startsWith('22');
  const parser = isDayFirst ? GB : casual;
  return parser.parseDate(text, parseCalendarDate(referenceDate), { forwardDate: true });
}

/** Adds the period that `phrase` states to `start`. A number without a unit is in days. */
export function addPeriod(phrase: Tokens, start: Date): Date | null {
  const period = phrase.find(isAmount);
  if (!period || period.ambiguity || period.value > MAX_DUE_DAYS) return null;
  const unit = period.type === 'quantity' ? period.unit : 'day';
  if (unit === 'month' && Number.isInteger(period.value)) return addMonths(start, period.value);
  const daysPerUnit = DAYS_PER_UNIT[unit];
  return daysPerUnit ? addDays(start, Math.ceil(period.value * daysPerUnit)) : null;
}

function readDatePhrase(
  tokens: Tokens,
  index: number,
  context: ParserContext,
): DateMatch | undefined {
  const match = matchPhrase(DATE_PHRASES, tokens, index);
  if (!match) return undefined;
  const { end } = match;
  const phrase = tokens.slice(index, end);
  const today = parseCalendarDate(context.referenceDate);
  switch (match.value) {
    case 'today':
      return { value: today, end };
    case 'period': {
      const hasStart = getKey(tokens, end) === 'from' && tokens[end + 1]?.type === 'word';
      const start = hasStart ? readDatePhrase(tokens, end + 1, context) : undefined;
      return { value: addPeriod(phrase, start?.value ?? today), end: start?.end ?? end };
    }
    case 'weekEnd':
      return { value: parseDateText('Friday', context), end };
    case 'monthEnd':
      return { value: lastDayOfMonth(parseDateText(joinTokens(phrase), context) ?? today), end };
    case 'calendar':
      return { value: parseDateText(joinTokens(phrase), context), end };
  }
}

/** Reads "15", "15th", "fifteenth" or "twenty first". */
function readDayNumber(tokens: Tokens, index: number): PhraseMatch<number> | undefined {
  const token = tokens[index];
  if (token?.type === 'number') {
    const onesIndex = skipKey(tokens, index + 1, '-');
    const ones = ORDINALS.get(getKey(tokens, onesIndex));
    return { value: token.value + (ones ?? 0), end: ones ? onesIndex + 1 : index + 1 };
  }
  const key = getKey(tokens, index);
  const value = /^\d\d?(st|nd|rd|th)$/.test(key) ? parseInt(key, 10) : ORDINALS.get(key);
  return value ? { value, end: index + 1 } : undefined;
}

/** Reads "April 1", "April the first, 2028" or "1st of April". */
function readMonthAndDay(
  tokens: Tokens,
  index: number,
  context: ParserContext,
): DateMatch | undefined {
  const skipLink = (start: number): number =>
    skipWhile(tokens, start, ({ key }) => ['the', 'of', ',', '.'].includes(key), 1);
  const isMonthFirst = MONTHS.has(getKey(tokens, index));
  const day = readDayNumber(tokens, isMonthFirst ? skipLink(index + 1) : index);
  if (!day) return undefined;
  const monthIndex = isMonthFirst ? index : skipLink(day.end);
  const month = getKey(tokens, monthIndex);
  if (!MONTHS.has(month)) return undefined;

  const end = Math.max(day.end, monthIndex + 1);
  const year = tokens[skipLink(end)];
  const hasYear = year?.type === 'number' && /^20\d\d$/.test(String(year.value));
  const value = parseDateText(`${day.value} ${month} ${hasYear ? year.value : ''}`, context);
  return { value, end: hasYear ? skipLink(end) + 1 : end };
}

/** Reads "the 15th" as the next such day. */
function readDayOfMonth(tokens: Tokens, index: number, today: Date): DateMatch | undefined {
  const day = readDayNumber(tokens, index);
  if (!day || tokens[day.end - 1]?.type === 'number') return undefined;
  const reference = matchPhrase(MONTH_REFERENCES, tokens, day.end);
  const monthCount = Math.max(reference?.value ?? 0, day.value < today.getDate() ? 1 : 0);
  const date = setDate(addMonths(today, monthCount), day.value);
  return { value: date.getDate() === day.value ? date : null, end: reference?.end ?? day.end };
}

/** Reads the date at `index`. chrono-node sees only the few words that are known to be one. */
export function readDate(
  tokens: Tokens,
  index: number,
  context: ParserContext,
): DateMatch | undefined {
  const token = tokens[index];
  const today = parseCalendarDate(context.referenceDate);
  if (token && NUMERIC_DATE.test(token.text) && token.type === 'word') {
    return { value: parseDateText(token.text, context), end: index + 1 };
  }
  if (token?.type === 'number' && getKey(tokens, index - 1) === 'in') {
    return { value: addPeriod([token], today), end: index + 1 };
  }
  const dayIndex = WEEKDAYS.has(getKey(tokens, index))
    ? skipWhile(tokens, index + 1, ({ key }) => key === ',' || key === 'the', 2)
    : index;
  return (
    readMonthAndDay(tokens, dayIndex, context) ??
    readDayOfMonth(tokens, dayIndex, today) ??
    readDatePhrase(tokens, index, context)
  );
}
