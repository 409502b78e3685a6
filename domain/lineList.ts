// Each function keeps the identity of the lines that it does not change, so their rows skip rendering.
import type { LineInput } from './lineItem';

export type LineListUpdate = (lines: LineInput[]) => LineInput[];

/** Replaces the line that has the id of `line`, or appends `line`. */
export function upsertLine(lines: LineInput[], line: LineInput): LineInput[] {
  return lines.some(({ id }) => id === line.id)
    ? lines.map((current) => (current.id === line.id ? line : current))
    : [...lines, line];
}

export function removeLine(lines: LineInput[], lineId: string): LineInput[] {
  return lines.filter(({ id }) => id !== lineId);
}

/** Puts `line` at `index`, whether or not `lines` already contains it. */
export function moveLine(lines: LineInput[], line: LineInput, index: number): LineInput[] {
  const otherLines = removeLine(lines, line.id);
  return [...otherLines.slice(0, index), line, ...otherLines.slice(index)];
}
