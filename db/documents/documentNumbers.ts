import { and, eq, ne } from 'drizzle-orm';

import {
  formatDocumentNumber,
  getNumberKey,
  NUMBERING_FIELDS,
  parseSequence,
} from '@/domain/documentNumber';
import type { DocumentType } from '@/domain/documentStatus';

import { getProfile, updateProfile } from '../businessProfile';
import { documentTable } from '../schema/documents';
import type { Session } from '../session';
import { isLiveDocument } from './documentRows';

interface TypedNumber {
  type: DocumentType;
  number: string;
}

export async function isNumberInUse(
  session: Session,
  { type, number }: TypedNumber,
  excludedDocumentId?: string,
): Promise<boolean> {
  const match = await session
    .select({ id: documentTable.id })
    .from(documentTable)
    .where(
      and(
        eq(documentTable.numberKey, getNumberKey(number)),
        eq(documentTable.type, type),
        isLiveDocument,
        excludedDocumentId ? ne(documentTable.id, excludedDocumentId) : undefined,
      ),
    )
    .get();
  return match !== undefined;
}

async function getUsedNumberKeys(session: Session, type: DocumentType): Promise<Set<string>> {
  const rows = await session
    .select({ numberKey: documentTable.numberKey })
    .from(documentTable)
    .where(and(eq(documentTable.type, type), isLiveDocument));
  return new Set(rows.map(({ numberKey }) => numberKey));
}

/** Returns the number that the next saved document of `type` gets, without reserving it. */
export async function getNextDocumentNumber(session: Session, type: DocumentType): Promise<string> {
  const profile = await getProfile(session);
  const fields = NUMBERING_FIELDS[type];
  const nextNumber = formatDocumentNumber(profile[fields.prefix], profile[fields.sequence]);
  if (!(await isNumberInUse(session, { type, number: nextNumber }))) return nextNumber;

  // A lowered sequence can have thousands of numbers to skip, so they are read in one query.
  const usedKeys = await getUsedNumberKeys(session, type);
  for (let sequence = profile[fields.sequence]; ; sequence += 1) {
    const number = formatDocumentNumber(profile[fields.prefix], sequence);
    if (!usedKeys.has(getNumberKey(number))) return number;
  }
}

/** Moves the sequence past `number` if it has the current prefix. The sequence never decreases. */
export async function advanceSequence(
  session: Session,
  { type, number }: TypedNumber,
  now: Date,
): Promise<void> {
  const profile = await getProfile(session);
  const fields = NUMBERING_FIELDS[type];
  const sequence = parseSequence(number, profile[fields.prefix]);
  if (sequence === null || sequence < profile[fields.sequence]) return;
  await updateProfile(session, { [fields.sequence]: sequence + 1 }, now);
}
