import sumBy from 'lodash/sumBy';

import { formatCount } from './formatCount';
import { SMALL_NUMBERS, TENS } from './parser/vocabulary/numbers';

const NET_TERMS_PATTERN = /\bnet[ -]?(\d+)(?: days)?\b|^due (?:up)?on receipt\b/im;
/** A period that follows a payment word, as in "Payment is due within 30 days". */
const PAYMENT_PERIOD_PATTERN =
  /\b(due|pay|paid|payable|payment) (?:(?:with)?in (\w+|\w+ty[ -]\w+)(?: \(\d+\))? (?:business |working )?(day|week|month)s?|(?:up)?on (?:receipt|completion))\b/i;
/** A period with no payment word, as in "14 days" or "Terms: 14 days from the invoice date". */
const BARE_PERIOD_PATTERN = /(^|terms:? )(\d+) days?(?=\.?$| (?:from|after) (?:the )?invoice)/im;

const DAYS_PER_UNIT: Record<string, number> = { day: 1, week: 7, month: 30 };

export const COMMON_DUE_DAYS = [0, 7, 14, 30, 60];

export function formatNetTerms(dueDays: number): string {
  return dueDays > 0 ? `Net ${dueDays}` : 'Due on receipt';
}

/** Rewrites the payment period that `terms` states to `dueDays`, and keeps all other wording. */
export function alignTermsWithDueDays(terms: string, dueDays: number): string {
  const period = dueDays > 0 ? `within ${formatCount(dueDays, 'day')}` : 'on receipt';
  return terms
    .replace(NET_TERMS_PATTERN, formatNetTerms(dueDays))
    .replace(PAYMENT_PERIOD_PATTERN, `$1 ${period}`)
    .replace(BARE_PERIOD_PATTERN, (_match, prefix: string) => prefix + formatCount(dueDays, 'day'));
}

/** Reads `30`, `thirty`, `forty-five` or `a`; returns NaN for other text. */
function parseCount(text: string): number {
  if (text === 'a') return 1;
  return sumBy(
    text.split(/[ -]/),
    (word) => SMALL_NUMBERS.get(word) ?? TENS.get(word) ?? Number(word),
  );
}

/** Returns the days to pay that `terms` states, or null if it states none. */
export function parseTermsDueDays(terms: string): number | null {
  const netMatch = NET_TERMS_PATTERN.exec(terms);
  if (netMatch) return Number(netMatch[1] ?? 0);

  const bareMatch = BARE_PERIOD_PATTERN.exec(terms);
  if (bareMatch) return Number(bareMatch[2]);

  const periodMatch = PAYMENT_PERIOD_PATTERN.exec(terms.toLowerCase());
  if (!periodMatch) return null;
  const [, , count = '0', unit = 'day'] = periodMatch;
  const dueDays = parseCount(count) * (DAYS_PER_UNIT[unit] ?? 1);
  return Number.isNaN(dueDays) ? null : dueDays;
}

/** Like `alignTermsWithDueDays`, but adds a payment period to `terms` that state none. */
export function setTermsDueDays(terms: string, dueDays: number): string {
  const alignedTerms = alignTermsWithDueDays(terms, dueDays);
  if (parseTermsDueDays(alignedTerms) !== null) return alignedTerms;
  return `${formatNetTerms(dueDays)}\n${terms}`.trim();
}

/** Whether `terms` is an output of `formatNetTerms`, with no other wording. */
export function isNetTermsOnly(terms: string): boolean {
  return terms === formatNetTerms(parseTermsDueDays(terms) ?? 0);
}
