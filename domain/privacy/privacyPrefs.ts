import { z } from 'zod';

import { timestampSchema } from '../fieldSchemas';

/** A missing or invalid value is never consent. */
export const privacyPrefsSchema = z.object({
  crashReports: z.boolean().catch(false),
  personalizedAds: z.boolean().catch(false),
  onlineSpeechConsent: z.enum(['unasked', 'granted', 'declined']).catch('unasked'),
});
export type PrivacyPrefs = z.infer<typeof privacyPrefsSchema>;

/** When each channel last sent anything. The sync engine records its own time. */
export const channelUsageSchema = z.object({
  crashReports: timestampSchema.optional(),
  ads: timestampSchema.optional(),
  onlineSpeech: timestampSchema.optional(),
});
export type ChannelUsage = z.infer<typeof channelUsageSchema>;
