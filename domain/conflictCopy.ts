const CONFLICT_SUFFIX_PATTERN = / \(conflict( \d{1,6})?\)$/;

export function removeConflictSuffix(label: string): string {
  return label.replace(CONFLICT_SUFFIX_PATTERN, '');
}

/** `label` is a document's number, or a client's or preset's name. */
export function isConflictCopy(label: string): boolean {
  return CONFLICT_SUFFIX_PATTERN.test(label);
}

/** Returns `INV-0007 (conflict)` for `copyNumber` 1, then `INV-0007 (conflict 2)`. */
export function formatConflictLabel(label: string, copyNumber: number): string {
  const suffix = copyNumber === 1 ? '(conflict)' : `(conflict ${copyNumber})`;
  return `${removeConflictSuffix(label)} ${suffix}`;
}
