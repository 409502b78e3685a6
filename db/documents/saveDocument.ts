import { eq } from 'drizzle-orm';
import isEqual from 'lodash/isEqual';

import { type Document, type DocumentInput, documentInputSchema } from '@/domain/document';
import { canConvertToInvoice, isReadOnly } from '@/domain/documentStatus';
import { isProActive } from '@/domain/entitlement';
import { createRecordMetadata } from '@/domain/record';
import { computeDocumentTotals, computeLineAmount } from '@/domain/totals';

import { getCachedEntitlement } from '../entitlement';
import { enqueueMutations } from '../outbox/enqueueMutations';
import { consumeQuota } from '../quota';
import { documentTable } from '../schema/documents';
import type { Session } from '../session';
import { deleteUnsavedDraft } from '../unsavedDrafts';
import { markEstimateConverted } from './documentLifecycle';
import { advanceSequence, getNextDocumentNumber, isNumberInUse } from './documentNumbers';
import { resolveParties } from './documentParties';
import { getDocument, putDocuments, selectDocuments } from './documentRows';

export type SaveRejection = 'readOnly' | 'duplicateNumber' | 'notConvertible' | 'quotaExceeded';
export type SaveResult = { outcome: 'saved'; document: Document } | { outcome: SaveRejection };

type NumberedInput = DocumentInput & { number: string };

/**
 * Saves a document with its number, lines, quota use, conversion links and outbox rows, and removes
 * its unsaved draft. It is idempotent by `id`, and a rejection writes nothing.
 */
export async function saveDocument(
  session: Session,
  unvalidatedInput: DocumentInput,
  now: Date,
): Promise<SaveResult> {
  const input = documentInputSchema.parse(unvalidatedInput);
  const [previous] = await selectDocuments(session, eq(documentTable.id, input.id));
  const result = previous
    ? await updateDocument(session, input, previous, now)
    : await insertDocument(session, input, now);
  if (result.outcome === 'saved') await deleteUnsavedDraft(session, input.id);
  return result;
}

async function insertDocument(
  session: Session,
  input: DocumentInput,
  now: Date,
): Promise<SaveResult> {
  const { type, convertedFromId } = input;
  const number = input.number ?? (await getNextDocumentNumber(session, type));
  if (await isNumberInUse(session, { type, number })) return { outcome: 'duplicateNumber' };
  if (!(await isConversionAllowed(session, input))) return { outcome: 'notConvertible' };

  const countedAgainstQuota =
    type === 'invoice' && !isProActive(await getCachedEntitlement(session), now);
  if (countedAgainstQuota && !(await consumeQuota(session, now))) {
    return { outcome: 'quotaExceeded' };
  }

  const document = {
    ...(await buildDocument(session, { ...input, number }, null, now)),
    countedAgainstQuota,
  };
  await writeDocument(session, document);
  await advanceSequence(session, document, now);
  if (convertedFromId !== null) {
    await markEstimateConverted(session, { id: convertedFromId, convertedToId: document.id }, now);
  }
  return { outcome: 'saved', document };
}

async function updateDocument(
  session: Session,
  input: DocumentInput,
  previous: Document,
  now: Date,
): Promise<SaveResult> {
  if (isReadOnly(previous)) return { outcome: 'readOnly' };

  // The type is locked; otherwise an estimate could become an invoice without using the quota.
  const { type, convertedFromId } = previous;
  const number = input.number ?? previous.number;
  if (await isNumberInUse(session, { type, number }, input.id))
    return { outcome: 'duplicateNumber' };

  const lockedInput = { ...input, type, convertedFromId, number };
  const document = await buildDocument(session, lockedInput, previous, now);
  const isUnchanged = isEqual({ ...document, updatedAt: previous.updatedAt }, previous);
  if (isUnchanged) return { outcome: 'saved', document: previous };

  await writeDocument(session, document);
  if (number !== previous.number) await advanceSequence(session, document, now);
  return { outcome: 'saved', document };
}

async function isConversionAllowed(session: Session, input: DocumentInput): Promise<boolean> {
  if (input.convertedFromId === null) return true;
  const estimate = await getDocument(session, input.convertedFromId);
  return input.type === 'invoice' && estimate !== null && canConvertToInvoice(estimate);
}

async function buildDocument(
  session: Session,
  input: NumberedInput,
  previous: Document | null,
  now: Date,
): Promise<Document> {
  const { newClientName, isClientReselected, ...content } = input;
  return {
    ...content,
    ...createRecordMetadata(input.id, previous, now),
    ...(await resolveParties(session, input, previous, now)),
    ...computeDocumentTotals(input),
    lines: input.lines.map((line) => ({ ...line, amountMinor: computeLineAmount(line) })),
    status: previous?.status ?? 'draft',
    convertedToId: previous?.convertedToId ?? null,
    countedAgainstQuota: previous?.countedAgainstQuota ?? false,
  };
}

async function writeDocument(session: Session, document: Document): Promise<void> {
  await putDocuments(session, [document]);
  await enqueueMutations(session, 'document', [document.id]);
}
