import { matchPhrase, type PhraseMatch } from '@/domain/parser/phrase';
import { getKey, type Tokens } from '@/domain/parser/token';
import { DENOMINATORS, FRACTION_SYMBOLS, SMALL_NUMBERS } from '@/domain/parser/vocabulary/numbers';

/** Excludes wire sizes such as 12/2 and most dates. */
const WRITTEN_FRACTION = /^(\d)\/([2348])$/;

/** Reads "½", "3/4", "half", "a half" or "three quarters". */
export function readFraction(tokens: Tokens, index: number): PhraseMatch<number> | undefined {
  const key = getKey(tokens, index);
  const written = key.includes('/') && WRITTEN_FRACTION.exec(key);
  const value = written ? Number(written[1]) / Number(written[2]) : FRACTION_SYMBOLS.get(key);
  if (value !== undefined) return value < 1 ? { value, end: index + 1 } : undefined;

  const numerator = key === 'a' ? 1 : SMALL_NUMBERS.get(key);
  const denominator = matchPhrase(DENOMINATORS, tokens, numerator ? index + 1 : index);
  if (!denominator || (numerator ?? 1) >= denominator.value) return undefined;
  return { value: (numerator ?? 1) / denominator.value, end: denominator.end };
}
