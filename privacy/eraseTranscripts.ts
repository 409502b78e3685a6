import type { Database } from '@/db/database';
import { compactDatabase } from '@/db/privacy/compactDatabase';
import { clearTranscripts } from '@/db/privacy/transcripts';

export async function eraseTranscripts(database: Database): Promise<void> {
  await database.write(clearTranscripts);
  await database.read(compactDatabase);
}
