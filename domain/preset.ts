import { z } from 'zod';

import {
  createLabelSchema,
  currencySchema,
  longTextSchema,
  recordMetadataShape,
} from './fieldSchemas';
import { createLineListSchema, lineContentSchema } from './lineItem';

export const presetInputSchema = z.object({
  id: recordMetadataShape.id,
  name: createLabelSchema('Enter a name for this preset'),
  currency: currencySchema,
  lines: createLineListSchema(lineContentSchema),
  terms: longTextSchema,
  notes: longTextSchema,
});
export type PresetInput = z.infer<typeof presetInputSchema>;

export const presetNameFormSchema = presetInputSchema.pick({ name: true });

export const presetSchema = presetInputSchema.extend(recordMetadataShape);
export type Preset = z.infer<typeof presetSchema>;
