import { countDaysBetween, getCalendarDate, parseCalendarDate } from '@/domain/calendarDate';
import { MAX_DUE_DAYS } from '@/domain/limits';
import { matchPhrase } from '@/domain/parser/phrase';
import type { Span, Statement, Tokens } from '@/domain/parser/token';
import type { ParserContext } from '@/domain/parser/types';
import { DUE_PREFIXES, NET_TERMS } from '@/domain/parser/vocabulary/dates';

import { addPeriod, type DateMatch, readDate } from './readDate';
import { createStatementSpan } from './statementSpan';

function readNetTerms(
  tokens: Tokens,
  index: number,
  context: ParserContext,
): DateMatch | undefined {
  const end = matchPhrase(NET_TERMS, tokens, index)?.end;
  if (!end) return undefined;
  return {
    value: addPeriod(tokens.slice(index, end), parseCalendarDate(context.referenceDate)),
    end,
  };
}

function createStatement(date: Date | null, referenceDate: string): Statement {
  if (!date) return { reviewReason: 'unclearDueDate' };
  const dueDate = getCalendarDate(date);
  const dayCount = countDaysBetween(referenceDate, dueDate);
  const isInRange = dayCount >= 0 && dayCount <= MAX_DUE_DAYS;
  return isInRange ? { fields: { dueDate } } : { reviewReason: 'unclearDueDate' };
}

/** Reads "net 30", or a due cue and the date after it. */
export function readDueDate(
  tokens: Tokens,
  index: number,
  context: ParserContext,
): Span | undefined {
  const prefix = matchPhrase(DUE_PREFIXES, tokens, index);
  const date =
    readNetTerms(tokens, index, context) ?? (prefix && readDate(tokens, prefix.end, context));
  if (!date) return undefined;
  return createStatementSpan(date.end, createStatement(date.value, context.referenceDate));
}
