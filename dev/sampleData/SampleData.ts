import type { ProfileChanges } from '@/domain/businessProfile';
import { type ClientInput, createClientInput } from '@/domain/client';
import type { DocumentInput } from '@/domain/document';
import type { DocumentStatus } from '@/domain/documentStatus';
import { createLineInput, type LineInput, type LineKind } from '@/domain/lineItem';
import type { PresetInput } from '@/domain/preset';
import { createRecordId } from '@/domain/record';
import type { UnsavedDraft } from '@/domain/unsavedDraft';

type SampleClient = ClientInput & { archived: boolean };

/** Omitted fields take the profile's defaults. An invoice's `convertedFromId` converts its estimate. */
export interface SampleDocument extends Partial<DocumentInput> {
  id: string;
  status: Exclude<DocumentStatus, 'converted'>;
  /** Days from the issue date to today. */
  ageDays: number;
}

/** Plain JSON, so that a Playwright test can build a variant in Node and pass it to the page. */
export interface SampleData {
  profile: ProfileChanges;
  logoBase64: string | null;
  clients: SampleClient[];
  /** Saved, and therefore numbered, in this order. */
  documents: SampleDocument[];
  presets: PresetInput[];
  drafts: Omit<UnsavedDraft, 'updatedAt'>[];
  /** The counter of the current month. */
  quota: { used: number; bonus: number };
}

export const EMPTY_DATA: SampleData = {
  profile: {},
  logoBase64: null,
  clients: [],
  documents: [],
  presets: [],
  drafts: [],
  quota: { used: 0, bonus: 0 },
};

export function createSampleClient(name: string, fields: Partial<SampleClient> = {}): SampleClient {
  return { ...createClientInput(createRecordId(), name), archived: false, ...fields };
}

export function createSampleDocument(fields: Partial<SampleDocument>): SampleDocument {
  return { id: createRecordId(), status: 'draft', ageDays: 0, ...fields };
}

export function createSamplePreset(name: string, fields: Partial<PresetInput>): PresetInput {
  return {
    id: createRecordId(),
    name,
    currency: 'USD',
    lines: [],
    terms: '',
    notes: '',
    ...fields,
  };
}

export function createSampleLine(
  kind: LineKind,
  description: string,
  rateMinor: number,
  fields: Partial<LineInput> = {},
): LineInput {
  const unit = kind === 'labor' ? 'hr' : 'ea';
  return createLineInput({ kind, description, rateMinor, unit, ...fields });
}
