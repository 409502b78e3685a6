import type { LineEdit, TokenOf } from '@/domain/parser/token';
import { getNounClass, getSingular } from '@/domain/parser/wordClass';

import { classifyDescription } from './classifyDescription';
import { createReviewLine, type DraftLine } from './draftLine';

/** Each edit scans every line, so a bound on their number keeps the stage linear. */
const MAX_EDIT_COUNT = 50;

function isNamedBy(line: DraftLine, key: string): boolean {
  const tokens = line.clause?.tokens ?? [];
  const nounClass = getNounClass(key);
  if (nounClass === 'generic') return line.kind === 'material';
  if (nounClass === 'labor') {
    return (
      line.kind === 'labor' || (line.kind === 'service' && classifyDescription(tokens) === 'work')
    );
  }
  return tokens.some((token) => getSingular(token.key) === getSingular(key));
}

/** Returns the lines that match the most `keys`, or without keys the line before `offset`. */
function findTargets(lines: DraftLine[], { action, keys }: LineEdit, offset: number): DraftLine[] {
  const earlierLines = lines.filter((line) => line.offset < offset);
  if (keys.length === 0) return earlierLines.slice(-1);
  const candidates = action === 'remove' ? earlierLines : lines;
  const fullMatches = candidates.filter((line) => keys.every((key) => isNamedBy(line, key)));
  if (action === 'remove') return fullMatches.slice(-1);
  if (fullMatches.length > 0) return fullMatches;
  return candidates.filter((line) => keys.some((key) => isNamedBy(line, key)));
}

function applyEdit(
  lines: DraftLine[],
  action: LineEdit['action'],
  targets: Set<DraftLine>,
): DraftLine[] {
  if (action === 'remove') return lines.filter((line) => !targets.has(line));
  const isExempt = (line: DraftLine): boolean => targets.has(line) === (action === 'exemptFromTax');
  return lines.map((line) => (isExempt(line) ? { ...line, taxable: false } : line));
}

/** Applies "scratch that" and "no tax on labor". An edit that finds no line becomes a flagged line. */
export function applyLineEdits(
  lines: DraftLine[],
  statements: readonly TokenOf<'statement'>[],
): DraftLine[] {
  const reviewLines: DraftLine[] = [];
  let editedLines = lines;
  let editCount = 0;
  for (const statement of statements) {
    const { lineEdit, offset } = statement;
    if (!lineEdit) continue;
    editCount += 1;
    const targets = editCount > MAX_EDIT_COUNT ? [] : findTargets(editedLines, lineEdit, offset);
    const reviewReason = lineEdit.action === 'remove' ? 'unclearCorrection' : 'unclearTax';
    if (targets.length === 0) reviewLines.push(createReviewLine(statement, reviewReason));
    else editedLines = applyEdit(editedLines, lineEdit.action, new Set(targets));
  }
  return [...editedLines, ...reviewLines];
}
