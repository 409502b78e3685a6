import type { CollectionEntity } from '@/domain/sync/syncRecord';

import { clientTable } from '../schema/clients';
import { documentTable } from '../schema/documents';
import { presetTable } from '../schema/presets';

/** In upload order: a client precedes its documents. */
export const COLLECTION_ENTITIES: readonly CollectionEntity[] = ['client', 'preset', 'document'];

/** `labelColumn` names a record, and takes the suffix in a conflict copy. */
export const COLLECTIONS = {
  client: { table: clientTable, labelColumn: clientTable.name },
  preset: { table: presetTable, labelColumn: presetTable.name },
  document: { table: documentTable, labelColumn: documentTable.number },
} as const;
