import uuid from 'react-native-uuid';

export interface RecordMetadata {
  id: string;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
  rev: number;
}

/** Not cryptographically random: never use it for a credential. */
export function createRecordId(): string {
  return uuid.v4();
}

/** Returns the metadata of a record saved at `now`. `previous` is null on the first save. */
export function createRecordMetadata(
  id: string,
  previous: RecordMetadata | null,
  now: Date,
): RecordMetadata {
  const updatedAt = now.toISOString();
  const createdAt = previous?.createdAt ?? updatedAt;
  return { id, createdAt, updatedAt, deleted: false, rev: previous?.rev ?? 0 };
}
