import { matchPhrase } from '@/domain/parser/phrase';
import {
  type AmountToken,
  canBePrice,
  getKey,
  isAmount,
  isBoundary,
  skipWhile,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import {
  CORRECTION_MARKERS,
  type CorrectionStrength,
  NAMED_CORRECTIONS,
  REJECTED_AMOUNTS,
} from '@/domain/parser/vocabulary/grammar';
import { LINE_EDITS } from '@/domain/parser/vocabulary/statements';
import { getSingular, isClauseWord, isContent, isLinkingWord } from '@/domain/parser/wordClass';

import { findCorrectedAmount } from './findCorrectedAmount';

interface Cue {
  end: number;
  strength: CorrectionStrength;
  /** "Scratch that" corrects an amount if one follows directly, and otherwise removes a line. */
  isRemoval: boolean;
}

const MAX_MARKER_COUNT = 4;
/** Words between a cue and its amount: "actually, the new faucet was $140". */
const MAX_SUBJECT_LENGTH = 6;
/** How far back a correction reaches, in tokens. */
const MAX_AMOUNT_DISTANCE = 60;
const MAX_WORD_DISTANCE = 4;

function skipBreak(tokens: Tokens, index: number): number {
  return tokens[index]?.type === 'break' ? index + 1 : index;
}

/** Reads a run of markers with their punctuation: ", no, wait, make that". */
function readCue(tokens: Tokens, index: number): Cue | undefined {
  let cue: Cue | undefined;
  for (let markerCount = 0; markerCount < MAX_MARKER_COUNT; markerCount += 1) {
    const start = skipBreak(tokens, cue?.end ?? index);
    if (matchPhrase(NAMED_CORRECTIONS, tokens, start)) {
      return { end: start + 1, strength: 'strong', isRemoval: false };
    }
    const marker = matchPhrase(CORRECTION_MARKERS, tokens, start);
    if (!marker) break;
    const end = skipBreak(tokens, marker.end);
    const isSetOff = isBoundary(tokens[start - 1]) && end > marker.end;
    cue = {
      end,
      strength: markerCount > 0 || isSetOff ? 'strong' : marker.value,
      isRemoval: cue?.isRemoval || matchPhrase(LINE_EDITS, tokens, start) !== undefined,
    };
  }
  return cue;
}

/** The new amount keeps what it does not restate: "$45 an hour, make that 50". */
function replaceAmount(output: Token[], target: AmountToken, replacement: AmountToken): void {
  const { value, ambiguity, text } = replacement;
  const { offset, hasSpaceBefore } = target;
  output[output.lastIndexOf(target)] =
    replacement.type === 'number'
      ? { ...target, value, ambiguity, text }
      : { ...target, ...replacement, offset, hasSpaceBefore };
}

/**
 * Skips the words from `start` that repeat `original`, the tokens after the corrected amount, and
 * applies a second restated amount: "make that 3 valves at $90".
 */
function applyRestatement(
  output: Token[],
  original: Tokens,
  tokens: Tokens,
  start: number,
): number {
  const originalKeys = new Set(original.map(({ key }) => getSingular(key)));
  const isRepeated = ({ type, key }: Token): boolean =>
    type === 'word' && originalKeys.has(getSingular(key));
  const end = skipWhile(tokens, start, isRepeated, original.length);

  const nextIndex = skipWhile(tokens, end, isLinkingWord, 2);
  const [target, replacement] = [original.find(isAmount), tokens[nextIndex]];
  const isRestated =
    replacement?.type === 'price' || (replacement?.type === 'number' && nextIndex > start);
  if (!target || !isRestated || target.type === 'quantity') return end;
  replaceAmount(output, target, replacement);
  return nextIndex + 1;
}

/** In "faucet $120, no wait, toilet $150", the second item may replace the first. */
function flagLastPrice(output: Token[]): void {
  const last = output.at(-1);
  if (canBePrice(last)) output[output.length - 1] = { ...last, ambiguity: 'value' };
}

function correctAmount(output: Token[], tokens: Tokens, cue: Cue): number | undefined {
  const index = skipWhile(tokens, cue.end, isClauseWord, MAX_SUBJECT_LENGTH);
  const replacement = tokens[index];
  const subject = tokens.slice(cue.end, index).filter(isContent);
  if (!isAmount(replacement) || (cue.isRemoval && subject.length > 0)) return undefined;

  const earlier = output.slice(-MAX_AMOUNT_DISTANCE);
  const following = tokens.slice(index + 1, index + 1 + MAX_SUBJECT_LENGTH);
  const match = findCorrectedAmount(earlier, { replacement, subject, following });
  if (!match && cue.strength === 'strong' && !cue.isRemoval) flagLastPrice(output);
  if (!match || (cue.strength === 'weak' && match.target !== output.at(-1))) return undefined;
  const { target, isCertain } = match;
  replaceAmount(output, target, isCertain ? replacement : { ...replacement, ambiguity: 'value' });
  return applyRestatement(output, earlier.slice(earlier.indexOf(target) + 1), tokens, index + 1);
}

/** Drops a false start: "the kitchen, sorry, the bathroom faucet", "Friday, no, Monday". */
function correctWords(output: Token[], tokens: Tokens, cue: Cue): number | undefined {
  if (cue.strength !== 'strong' || cue.isRemoval || !isContent(output.at(-1))) return undefined;
  const earlier = output.slice(-MAX_WORD_DISTANCE);
  const words = earlier.slice(earlier.findLastIndex((token) => token.type !== 'word') + 1);
  const restartIndex = words.findLastIndex(({ key }) => key === getKey(tokens, cue.end));
  if (restartIndex < 0 && !isContent(tokens[cue.end])) return undefined;
  output.length -= restartIndex < 0 ? 1 : words.length - restartIndex;
  return cue.end;
}

/** Changes `output` by the correction at `index`, if there is one, and returns the index after it. */
function applyCorrection(output: Token[], tokens: Tokens, index: number): number | undefined {
  const cue = readCue(tokens, index);
  if (!cue) return matchPhrase(REJECTED_AMOUNTS, tokens, index)?.end;
  const startsSentence = getKey(tokens, index) === '.';
  return (
    correctAmount(output, tokens, cue) ??
    (startsSentence ? undefined : correctWords(output, tokens, cue))
  );
}

/** Rewrites each self-correction as if the speaker had said it right the first time. */
export function applyCorrections(tokens: Tokens): Token[] {
  const output: Token[] = [];
  let correctionEnd = 0;
  tokens.forEach((token, index) => {
    if (index < correctionEnd) return;
    correctionEnd = applyCorrection(output, tokens, index) ?? index;
    if (correctionEnd === index) output.push(token);
  });
  return output;
}
