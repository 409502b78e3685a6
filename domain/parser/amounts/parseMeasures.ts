import type { LineUnit } from '@/domain/lineItem';
import { matchPhrase, type PhraseMatch, skipPhrase } from '@/domain/parser/phrase';
import {
  getKey,
  isAmount,
  mergeSpans,
  type QuantityTerms,
  skipKey,
  type Span,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import { DETERMINERS, NUMBER_HOMOPHONES } from '@/domain/parser/vocabulary/grammar';
import { FRACTION_JOINERS, IMPLIED_NUMBERS } from '@/domain/parser/vocabulary/numbers';
import {
  CONTAINERS,
  CREW_NOUNS,
  CREW_PHRASES,
  DISTANCE_UNITS,
  MINUTES_PER_HOUR,
  PER_ITEM_SUFFIXES,
  ROUND_TRIP_SUFFIXES,
  SINGULAR_UNITS,
  SIZE_ADJECTIVES,
  TIME_UNITS,
  UNITS,
  SPEAKER_WITH_COMPANION,
} from '@/domain/parser/vocabulary/units';
import { getNounClass, getNounPhrase, getSingular, isContent } from '@/domain/parser/wordClass';

import { isLikelyCount } from './numberContext';
import { readFraction } from './readFraction';
import type { Reading } from './readNumber';

const PLURAL_UNIT = /s$|^feet$/;

/** Reads the "for" of "for hours", if the unit agrees with it in number. */
function readMisheardNumber(tokens: Tokens, index: number): Reading | undefined {
  const value = NUMBER_HOMOPHONES.get(getKey(tokens, index));
  const unit = value && matchPhrase(UNITS, tokens, index + 1);
  if (!value || !unit) return undefined;
  const isPluralUnit = PLURAL_UNIT.test(getKey(tokens, unit.end - 1));
  return (value === 1 ? !isPluralUnit : isPluralUnit) ? { value, end: index + 1 } : undefined;
}

/** Reads the one in "an hour", "a gallon of paint" and "hour and a half". */
function readUnspokenOne(tokens: Tokens, index: number): Reading | undefined {
  const end = skipPhrase(IMPLIED_NUMBERS, tokens, index);
  const unit = matchPhrase(UNITS, tokens, end);
  if (!unit) return undefined;
  const isMeasure =
    end === index
      ? readAddedFraction(tokens, unit.end) !== undefined
      : TIME_UNITS.has(unit.value) || getKey(tokens, unit.end) === 'of';
  return isMeasure ? { value: 1, end } : undefined;
}

/** "Trip charge sixty two hours" is more likely a price of 60 and then 2 hours. */
function canStartWithPrice(tokens: Tokens, index: number): boolean {
  const previousClass = getNounClass(getKey(tokens, index - 1));
  if (previousClass !== 'fee' && previousClass !== 'generic') return false;
  const isDistance = DISTANCE_UNITS.has(matchPhrase(UNITS, tokens, index + 1)?.value ?? '');
  return !isDistance && /(ty|hundred) /i.test(tokens[index]?.text ?? '');
}

/** Reads the number before a unit. "2:15 hours" is 2.25. */
function readMultiple(tokens: Tokens, index: number): Reading | undefined {
  const token = tokens[index];
  if (token?.type !== 'number')
    return readMisheardNumber(tokens, index) ?? readUnspokenOne(tokens, index);
  const end = skipKey(tokens, index + 1, '-');
  const [hours, minutes] = token.text.split(':');
  if (minutes && matchPhrase(UNITS, tokens, end)?.value === 'hr') {
    return { value: Number(hours) + Number(minutes) / MINUTES_PER_HOUR, end };
  }
  const ambiguity = token.ambiguity ?? (canStartWithPrice(tokens, index) ? 'value' : undefined);
  return { value: token.value, ambiguity, end };
}

/** Reads the end of "an hour and a half". */
function readAddedFraction(tokens: Tokens, index: number): PhraseMatch<number> | undefined {
  const joiner = matchPhrase(FRACTION_JOINERS, tokens, index);
  return joiner && readFraction(tokens, joiner.end);
}

/** Reads the end of "1 hour and 15 minutes", "1h 30m" or "an hour fifteen at", in hours. */
function readAddedMinutes(tokens: Tokens, index: number): PhraseMatch<number> | undefined {
  const numberIndex = skipPhrase(FRACTION_JOINERS, tokens, index);
  const minutes = tokens[numberIndex];
  if (minutes?.type !== 'number' || minutes.value >= MINUTES_PER_HOUR) return undefined;
  const value = minutes.value / MINUTES_PER_HOUR;
  const unitKey = getKey(tokens, numberIndex + 1);
  if (unitKey === 'm' || matchPhrase(UNITS, tokens, numberIndex + 1)?.value === 'minute') {
    return { value, end: numberIndex + 2 };
  }
  return unitKey === 'at' || unitKey === '@' ? { value, end: numberIndex + 1 } : undefined;
}

/** A measure whose unit is not plural can be a size: "a 50 gallon", "2 gal expansion tank". */
function getSizeRole(
  tokens: Tokens,
  start: number,
  end: number,
  unit: LineUnit,
): QuantityTerms['role'] {
  const [previous, number] = [tokens[start - 1], tokens[start]];
  const unitKey = getKey(tokens, end - 1);
  if (number?.type !== 'number' || unit === 'ea' || PLURAL_UNIT.test(unitKey)) return undefined;

  const nouns = getNounPhrase(tokens, end).map(({ key }) => getSingular(key));
  const isSingular = number.value > 1 && SINGULAR_UNITS.has(unitKey);
  const isCounted = previous?.type === 'number' && isLikelyCount(previous);
  const hasArticle = DETERMINERS.has(previous?.key ?? '');
  if (nouns.length === 0) {
    const followsItem = getNounClass(previous?.key ?? '') === 'piece' && !TIME_UNITS.has(unit);
    return isSingular && (hasArticle || followsItem) ? 'size' : undefined;
  }
  if (isSingular || isCounted) return 'size';
  if (TIME_UNITS.has(unit)) return undefined;
  const headClass = getNounClass(nouns.at(-1) ?? '');
  const isSoldByPiece =
    headClass === 'piece' || headClass === 'supply' || CONTAINERS.has(nouns[0] ?? '');
  return hasArticle || (isSoldByPiece && !unit.startsWith('sq')) ? 'size' : 'possibleSize';
}

function readMeasure(tokens: Tokens, index: number): Span | undefined {
  const multiple = readMultiple(tokens, index);
  const name = multiple && matchPhrase(UNITS, tokens, multiple.end);
  if (!multiple || !name) return undefined;

  const unit = name.value === 'minute' ? 'hr' : name.value;
  const added =
    readAddedFraction(tokens, name.end) ??
    (name.value === 'hr' ? readAddedMinutes(tokens, name.end) : undefined);
  const divisor = name.value === 'minute' ? MINUTES_PER_HOUR : 1;
  const value = (multiple.value + (added?.value ?? 0)) / divisor;
  const quantity = { type: 'quantity', value, unit, ambiguity: multiple.ambiguity } as const;
  const end = added?.end ?? name.end;

  const roundTrip = matchPhrase(ROUND_TRIP_SUFFIXES, tokens, end);
  if (roundTrip) return { end: roundTrip.end, meaning: { ...quantity, value: value * 2 } };
  const perItem = matchPhrase(PER_ITEM_SUFFIXES, tokens, end);
  if (perItem) return { end: perItem.end, meaning: { ...quantity, role: 'perItem' } };

  const isSize = SIZE_ADJECTIVES.has(getKey(tokens, end)) && !isContent(tokens[end + 1]);
  const role = isSize ? 'size' : getSizeRole(tokens, index, end, unit);
  return { end, meaning: { ...quantity, role } };
}

function readCrew(tokens: Tokens, index: number): Span | undefined {
  const match =
    tokens[index]?.type === 'number'
      ? matchPhrase(CREW_NOUNS, tokens, index + 1)
      : matchPhrase(CREW_PHRASES, tokens, index);
  if (!match) return undefined;
  const value = tokens.slice(index, match.end).find(isAmount)?.value ?? Number(match.value);
  return { end: match.end, meaning: { type: 'quantity', value, unit: 'ea', role: 'crew' } };
}

function readNamedPair(tokens: Tokens, index: number): Span | undefined {
  const end = matchPhrase(SPEAKER_WITH_COMPANION, tokens, index)?.end;
  if (end === undefined) return undefined;
  const measure = readMeasure(tokens, end)?.meaning;
  if (measure?.type !== 'quantity' || measure.unit !== 'hr') return undefined;
  return { end, meaning: { type: 'quantity', value: 2, unit: 'ea', role: 'crew' } };
}

/** Merges a number with its unit, or with a word for workers, into a `quantity`. */
export function parseMeasures(amounts: Tokens): Token[] {
  return mergeSpans(
    amounts,
    (tokens, index) =>
      readMeasure(tokens, index) ?? readCrew(tokens, index) ?? readNamedPair(tokens, index),
  );
}
