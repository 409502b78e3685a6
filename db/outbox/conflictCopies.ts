import { and, eq, like } from 'drizzle-orm';

import { formatConflictLabel, isConflictCopy } from '@/domain/conflictCopy';
import type { Document } from '@/domain/document';
import { getNumberKey } from '@/domain/documentNumber';
import { createRecordId, createRecordMetadata, type RecordMetadata } from '@/domain/record';
import { decodeDocument } from '@/domain/sync/recordConversion';
import type { ConflictCopy } from '@/domain/sync/syncDetails';
import type { CollectionEntity, Upsert } from '@/domain/sync/syncRecord';

import { putClients } from '../clients';
import { putDocuments, selectDocuments } from '../documents/documentRows';
import { putPresets } from '../presets';
import { documentTable } from '../schema/documents';
import type { Session } from '../session';
import { COLLECTIONS } from './collections';
import { enqueueMutations } from './enqueueMutations';

export async function listConflictCopies(
  session: Session,
  entity: CollectionEntity,
): Promise<ConflictCopy[]> {
  const { table, labelColumn } = COLLECTIONS[entity];
  const rows = await session
    .select({ id: table.id, label: labelColumn })
    .from(table)
    .where(and(eq(table.deleted, false), like(labelColumn, '% (conflict%)')))
    .orderBy(labelColumn);
  return rows.filter(({ label }) => isConflictCopy(label)).map((row) => ({ ...row, entity }));
}

async function allocateLabel(session: Session, loser: Upsert<CollectionEntity>): Promise<string> {
  const originalLabel = loser.entity === 'document' ? loser.payload.number : loser.payload.name;
  const copies = await listConflictCopies(session, loser.entity);
  const usedKeys = new Set(copies.map(({ label }) => getNumberKey(label)));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const label = formatConflictLabel(originalLabel, copyNumber);
    if (!usedKeys.has(getNumberKey(label))) return label;
  }
}

/** The copy is a draft, so that it adds nothing to the unpaid sums. */
async function createDocumentCopy(
  session: Session,
  loser: Upsert<'document'>,
  identity: RecordMetadata & { number: string },
): Promise<Document> {
  const [localDocument] = await selectDocuments(session, eq(documentTable.id, loser.id));
  const document = decodeDocument(loser, localDocument);
  return {
    ...document,
    ...identity,
    status: 'draft',
    countedAgainstQuota: false,
    convertedFromId: null,
    convertedToId: null,
    lines: document.lines.map((line) => ({ ...line, id: createRecordId() })),
  };
}

/** Saves the losing version of a conflict as a new record, and enqueues it. */
export async function saveConflictCopy(
  session: Session,
  loser: Upsert<CollectionEntity>,
  now: Date,
): Promise<void> {
  const metadata = createRecordMetadata(createRecordId(), null, now);
  const label = await allocateLabel(session, loser);
  if (loser.entity === 'client') {
    await putClients(session, [{ ...loser.payload, ...metadata, name: label }]);
  } else if (loser.entity === 'preset') {
    await putPresets(session, [{ ...loser.payload, ...metadata, name: label }]);
  } else {
    const document = await createDocumentCopy(session, loser, { ...metadata, number: label });
    await putDocuments(session, [document]);
  }
  await enqueueMutations(session, loser.entity, [metadata.id]);
}
