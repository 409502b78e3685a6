import { z } from 'zod';

import {
  addressSchema,
  createLabelSchema,
  emailSchema,
  longTextSchema,
  recordMetadataShape,
  shortTextSchema,
} from './fieldSchemas';

/** The client details that a document prints. Private notes are not among them. */
export const clientSnapshotSchema = z.object({
  name: createLabelSchema('Enter the client’s name'),
  email: emailSchema,
  phone: shortTextSchema,
  address: addressSchema,
});
export type ClientSnapshot = z.infer<typeof clientSnapshotSchema>;

export const clientInputSchema = clientSnapshotSchema.extend({
  id: recordMetadataShape.id,
  notes: longTextSchema,
});
export type ClientInput = z.infer<typeof clientInputSchema>;

export const clientSchema = clientInputSchema.extend({
  ...recordMetadataShape,
  archived: z.boolean(),
});
export type Client = z.infer<typeof clientSchema>;

export function createClientInput(id: string, name = ''): ClientInput {
  return { id, name, email: '', phone: '', address: '', notes: '' };
}

export function createClientSnapshot(client: Client): ClientSnapshot {
  return clientSnapshotSchema.parse(client);
}
