/** Estimates how many printed rows `text` takes in a column that fits `charactersPerRow`. */
export function estimateRowCount(text: string, charactersPerRow: number): number {
  return text
    .split('\n')
    .reduce(
      (rowCount, paragraph) => rowCount + Math.floor(paragraph.length / charactersPerRow) + 1,
      0,
    );
}
