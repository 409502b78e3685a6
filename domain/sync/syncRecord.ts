import { z } from 'zod';

import { PROFILE_ID } from '@/domain/businessProfile';
import { idSchema, revSchema } from '@/domain/fieldSchemas';
import { SYNC_ENTITIES, type SyncEntity } from '@/domain/syncEntity';

import {
  clientPayloadSchema,
  documentPayloadSchema,
  presetPayloadSchema,
  profilePayloadSchema,
  tombstonePayloadSchema,
} from './payloads';

const upsertSchema = z.object({ op: z.literal('upsert'), id: idSchema, rev: revSchema });

/** One version of a record, as it travels in either direction. */
export const syncRecordSchema = z.discriminatedUnion('op', [
  z.discriminatedUnion('entity', [
    upsertSchema.extend({
      entity: z.literal('profile'),
      id: z.literal(PROFILE_ID),
      payload: profilePayloadSchema,
    }),
    upsertSchema.extend({ entity: z.literal('client'), payload: clientPayloadSchema }),
    upsertSchema.extend({ entity: z.literal('preset'), payload: presetPayloadSchema }),
    upsertSchema.extend({ entity: z.literal('document'), payload: documentPayloadSchema }),
  ]),
  z.object({
    op: z.literal('delete'),
    entity: z.enum(SYNC_ENTITIES).exclude(['profile']),
    id: idSchema,
    rev: revSchema,
    payload: tombstonePayloadSchema,
  }),
]);
export type SyncRecord = z.infer<typeof syncRecordSchema>;

export type Upsert<Entity extends SyncEntity = SyncEntity> = Extract<
  SyncRecord,
  { op: 'upsert'; entity: Entity }
>;
export type Tombstone = Extract<SyncRecord, { op: 'delete' }>;

/** The entities that have many records, each of which can be deleted or copied. */
export type CollectionEntity = Tombstone['entity'];

/** A pushed record. Its `rev` is the last one that the server acknowledged. */
export type Mutation = SyncRecord & { mutationId: string };

export interface RecordReference {
  entity: SyncEntity;
  id: string;
}

export function getRecordKey({ entity, id }: RecordReference): string {
  return `${entity}/${id}`;
}

export function getIdsOfEntity(
  references: readonly RecordReference[],
  entity: SyncEntity,
): string[] {
  return references.filter((reference) => reference.entity === entity).map(({ id }) => id);
}
