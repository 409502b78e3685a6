/**
 * The model that a run is checked against. Each edit appends a unique marker to a record's notes,
 * so the notes list the edits that a version includes, and the first marker identifies the record.
 */
export class EditHistory {
  /** The edits that no user has deleted after seeing them. */
  readonly expectedMarkers = new Set<string>();
  /** The first marker of each record that a device changed without having its latest version. */
  readonly conflictedRecords = new Set<string>();
  /** The latest notes of each record by its first marker; null after a deletion. */
  readonly latestNotes = new Map<string, string | null>();
  private editCount = 0;

  /** Returns the notes to save. `previousNotes` is empty for a new record. */
  recordEdit(previousNotes: string): string {
    this.editCount += 1;
    const marker = `edit-${this.editCount}`;
    const notes = `${previousNotes} ${marker}`.trim();
    this.expectedMarkers.add(marker);
    this.recordChange(getFirstMarker(notes), previousNotes, notes);
    return notes;
  }

  recordDeletion(previousNotes: string): void {
    for (const marker of previousNotes.split(' ')) this.expectedMarkers.delete(marker);
    this.recordChange(getFirstMarker(previousNotes), previousNotes, null);
  }

  private recordChange(firstMarker: string, previousNotes: string, notes: string | null): void {
    const isConcurrent =
      previousNotes !== '' && previousNotes !== this.latestNotes.get(firstMarker);
    if (isConcurrent) this.conflictedRecords.add(firstMarker);
    this.latestNotes.set(firstMarker, notes);
  }
}

export function getFirstMarker(notes: string): string {
  return notes.split(' ')[0] ?? '';
}
