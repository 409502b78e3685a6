// Converts between stored records and sync records. The fields that never sync are handled here.
import type { BusinessProfile } from '@/domain/businessProfile';
import type { Document } from '@/domain/document';
import type { RecordMetadata } from '@/domain/record';

import type { CollectionEntity, SyncRecord, Tombstone, Upsert } from './syncRecord';

type EnvelopeField = 'id' | 'rev' | 'deleted';

interface Envelope<Payload> {
  id: string;
  rev: number;
  payload: Payload;
}

export function encodeRecord<Entity extends CollectionEntity, Fields extends RecordMetadata>(
  entity: Entity,
  record: Fields,
): Tombstone | (Envelope<Omit<Fields, EnvelopeField>> & { entity: Entity; op: 'upsert' }) {
  const { id, rev, deleted, ...payload } = record;
  return deleted
    ? { entity, id, rev, op: 'delete', payload: { updatedAt: record.updatedAt } }
    : { entity, id, rev, op: 'upsert', payload };
}

export function encodeDocument({ sourceText, ...document }: Document): SyncRecord {
  const lines = document.lines.map(({ sourceText: lineSourceText, ...line }) => line);
  return encodeRecord('document', { ...document, lines });
}

export function encodeProfile(profile: BusinessProfile): Upsert<'profile'> {
  const { id, rev, logoUri, ...payload } = profile;
  return { entity: 'profile', id, rev, op: 'upsert', payload };
}

export function decodeRecord<Payload>(
  record: Envelope<Payload>,
): Payload & Pick<RecordMetadata, EnvelopeField> {
  return { ...record.payload, id: record.id, rev: record.rev, deleted: false };
}

/** Keeps the transcripts of `localDocument`, matching lines by id. */
export function decodeDocument(record: Upsert<'document'>, localDocument?: Document): Document {
  const sourceTextByLineId = new Map(
    localDocument?.lines.map((line) => [line.id, line.sourceText]),
  );
  return {
    ...decodeRecord(record),
    sourceText: localDocument?.sourceText ?? null,
    lines: record.payload.lines.map((line) => ({
      ...line,
      sourceText: sourceTextByLineId.get(line.id) ?? null,
    })),
  };
}

/** Returns the file name of a logo that the server does not have yet, or null. */
export function getUnsentLogoUri({ logoUri, logoRemoteKey }: BusinessProfile): string | null {
  return logoRemoteKey === null ? logoUri : null;
}

/** Keeps the local logo file, unless it was uploaded and the server has since replaced it. */
export function decodeProfile(
  { id, rev, payload }: Upsert<'profile'>,
  localProfile: BusinessProfile,
): BusinessProfile {
  const { logoUri, logoRemoteKey } = localProfile;
  const isLogoCurrent =
    payload.logoRemoteKey === logoRemoteKey || getUnsentLogoUri(localProfile) !== null;
  const logo = isLogoCurrent ? { logoUri, logoRemoteKey } : { logoUri: null };
  return { ...payload, ...logo, id, rev };
}
