import type { SavedLineItem } from '@/domain/lineItem';
import { TIME_UNITS } from '@/domain/parser/vocabulary/units';

import { isGeneralRate } from './clause';
import type { DraftLine } from './draftLine';
import { findSavedItem } from './savedPrices';

function hasGeneralRate({ clause }: DraftLine): boolean {
  return clause !== undefined && isGeneralRate(clause);
}

function fillFromSavedItems(line: DraftLine, savedLineItems: readonly SavedLineItem[]): DraftLine {
  const saved = findSavedItem(line, savedLineItems);
  if (!saved) return line.quantity === 1 && line.unit === 'ea' ? { ...line, kind: 'other' } : line;
  const { kind, unit, rateMinor, taxable } = saved;
  return { ...line, kind, unit, rateMinor, taxable, reviewReason: 'savedPrice' };
}

function canShareRate(line: DraftLine, source: DraftLine): boolean {
  const isSameLabor = TIME_UNITS.has(line.unit) && line.kind === 'labor' && source.kind === 'labor';
  return isSameLabor || line.clause?.price?.basis === 'repeated';
}

function fillFromSource(line: DraftLine, source: DraftLine): DraftLine {
  const isStated = line.clause?.price?.basis === 'repeated' || hasGeneralRate(source);
  const reviewReason = isStated ? undefined : 'repeatedRate';
  return { ...line, rateMinor: source.rateMinor, reviewReason };
}

/** Prices each unpriced line from a rate that the text states elsewhere, else from a saved item. */
export function fillMissingRates(
  lines: readonly DraftLine[],
  savedLineItems: readonly SavedLineItem[],
): DraftLine[] {
  const ratedLines = lines.filter(({ rateMinor }) => rateMinor > 0);
  // Starts with the first line of each unit, so that a rate also applies to earlier lines.
  const sourcesByUnit = new Map(ratedLines.reverse().map((line) => [line.unit, line]));
  const usedSources = new Set<DraftLine>();

  const filledLines = lines.map((line) => {
    if (line.rateMinor > 0) sourcesByUnit.set(line.unit, line);
    if (line.reviewReason !== 'missingPrice' || line.clause?.price?.basis === 'pending')
      return line;

    const source = sourcesByUnit.get(line.unit);
    if (!source || !canShareRate(line, source)) return fillFromSavedItems(line, savedLineItems);
    usedSources.add(source);
    return fillFromSource(line, source);
  });
  return filledLines.filter((line) => !(usedSources.has(line) && hasGeneralRate(line)));
}
