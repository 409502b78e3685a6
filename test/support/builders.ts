import { createBusinessSnapshot, createDefaultProfile } from '@/domain/businessProfile';
import { getCalendarDate } from '@/domain/calendarDate';
import { type Client, createClientInput } from '@/domain/client';
import type { Document, DocumentInput } from '@/domain/document';
import { createBlankInput } from '@/domain/documentInput';
import type { Entitlement } from '@/domain/entitlement';
import { createLineInput, lineContentSchema, type LineInput } from '@/domain/lineItem';
import type { Preset } from '@/domain/preset';
import { createRecordId, createRecordMetadata } from '@/domain/record';
import { computeDocumentTotals, computeLineAmount } from '@/domain/totals';

/** Local noon on March 10, 2027. */
export const NOW = new Date(2027, 2, 10, 12);
export const TODAY = getCalendarDate(NOW);

const PROFILE = { ...createDefaultProfile('USD', NOW), name: 'Harbor Plumbing' };

/** Defaults to 1 × $100.00, taxable. */
export function buildLine(overrides: Partial<LineInput> = {}): LineInput {
  return {
    ...createLineInput({ description: 'Fix kitchen faucet', rateMinor: 10_000 }),
    ...overrides,
  };
}

export function buildDocumentInput(overrides: Partial<DocumentInput> = {}): DocumentInput {
  return { ...createBlankInput('invoice', PROFILE, TODAY), lines: [buildLine()], ...overrides };
}

/** Builds a stored document without a database. Amounts and totals follow from the overrides. */
export function buildDocument(
  overrides: Partial<Omit<Document, 'lines'>> & { lines?: LineInput[] } = {},
): Document {
  const { newClientName, isClientReselected, ...content } = buildDocumentInput();
  const fields = {
    ...content,
    ...createRecordMetadata(content.id, null, NOW),
    number: 'INV-0042',
    status: 'draft' as const,
    clientSnapshot: null,
    businessSnapshot: createBusinessSnapshot(PROFILE),
    convertedToId: null,
    countedAgainstQuota: false,
    ...overrides,
  };
  return {
    ...fields,
    ...computeDocumentTotals(fields),
    lines: fields.lines.map((line) => ({ ...line, amountMinor: computeLineAmount(line) })),
  };
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  const id = createRecordId();
  return {
    ...createClientInput(id, 'Maple Street Cafe'),
    ...createRecordMetadata(id, null, NOW),
    archived: false,
    ...overrides,
  };
}

export function buildPreset(overrides: Partial<Preset> = {}): Preset {
  return {
    ...createRecordMetadata(createRecordId(), null, NOW),
    name: 'Faucet repair',
    currency: 'USD',
    lines: [lineContentSchema.parse(buildLine())],
    terms: '',
    notes: '',
    ...overrides,
  };
}

export function buildProEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    isPro: true,
    productId: 'pro_monthly',
    expiresAt: null,
    lastCheckedAt: NOW.toISOString(),
    ...overrides,
  };
}
