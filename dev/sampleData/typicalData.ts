import {
  createSampleClient,
  createSampleDocument,
  createSampleLine,
  createSamplePreset,
  type SampleData,
} from './SampleData';
import sampleLogo from './sampleLogo.json';

export const CLIENTS = {
  cafe: createSampleClient('Maple Street Cafe', {
    email: 'rosa@maplestreet.example',
    phone: '(503) 555-0117',
    address: '48 Maple Street\nPortland, OR 97205',
    notes: 'Ask for Rosa. Use the back door before 11.',
  }),
  apartments: createSampleClient('Lakeview Apartments', {
    email: 'manager@lakeview.example',
    phone: '(503) 555-0163',
    address: '900 Lakeview Drive\nPortland, OR 97219',
  }),
  dental: createSampleClient('Northside Dental', {
    email: 'billing@northside.example',
    address: '2210 North Alder Avenue\nPortland, OR 97217',
  }),
  bakery: createSampleClient('Elm Court Bakery', {
    phone: '(503) 555-0188',
    address: '7 Elm Court\nPortland, OR 97202',
  }),
  gym: createSampleClient('Riverbend Gym'),
  archived: createSampleClient('Old Mill Diner', { phone: '(503) 555-0109', archived: true }),
};

const convertedEstimate = createSampleDocument({
  type: 'estimate',
  status: 'accepted',
  ageDays: 20,
  clientId: CLIENTS.apartments.id,
  taxRate: 0,
  lines: [createSampleLine('service', 'Replace 50-gallon water heater, unit 4B', 125_000)],
});

export const DOCUMENTS = {
  voidInvoice: createSampleDocument({
    status: 'void',
    ageDays: 70,
    clientId: CLIENTS.archived.id,
    lines: [createSampleLine('service', 'Clean grease trap', 18_000)],
  }),
  declinedEstimate: createSampleDocument({
    type: 'estimate',
    status: 'declined',
    ageDays: 45,
    clientId: CLIENTS.gym.id,
    lines: [createSampleLine('service', 'Replace shower valve', 24_000, { quantity: 6 })],
  }),
  draftInvoice: createSampleDocument({
    ageDays: 36,
    clientId: CLIENTS.gym.id,
    lines: [createSampleLine('service', 'Clear shower drain', 9_500, { taxable: false })],
  }),
  paidInvoice: createSampleDocument({
    status: 'paid',
    ageDays: 30,
    clientId: CLIENTS.bakery.id,
    lines: [
      createSampleLine('labor', 'Install pre-rinse sprayer', 8_500, { quantity: 2.5 }),
      createSampleLine('material', 'Sprayer and fittings', 17_500),
    ],
  }),
  overdueInvoice: createSampleDocument({
    status: 'sent',
    ageDays: 20,
    clientId: CLIENTS.dental.id,
    taxRate: 0,
    lines: [
      createSampleLine('labor', 'Replace backflow preventer', 8_500, { quantity: 4 }),
      createSampleLine('material', 'Backflow assembly', 52_000),
    ],
  }),
  convertedEstimate,
  invoiceFromEstimate: createSampleDocument({
    status: 'sent',
    ageDays: 12,
    clientId: CLIENTS.apartments.id,
    convertedFromId: convertedEstimate.id,
    taxRate: 0,
    lines: [createSampleLine('service', 'Replace 50-gallon water heater, unit 4B', 125_000)],
  }),
  acceptedEstimate: createSampleDocument({
    type: 'estimate',
    status: 'accepted',
    ageDays: 6,
    clientId: CLIENTS.bakery.id,
    discountType: 'percent',
    discountValue: 10,
    amountPaidMinor: 50_000,
    lines: [
      createSampleLine('labor', 'Repipe the prep kitchen', 8_500, { quantity: 16 }),
      createSampleLine('material', 'Copper pipe', 650, { quantity: 80, unit: 'ft' }),
      createSampleLine('other', 'City permit', 12_000, { taxable: false }),
    ],
  }),
  sentEstimate: createSampleDocument({
    type: 'estimate',
    status: 'sent',
    ageDays: 3,
    clientId: CLIENTS.apartments.id,
    lines: [createSampleLine('service', 'Install low-flow toilet', 32_000, { quantity: 8 })],
  }),
  estimateToCheck: createSampleDocument({
    type: 'estimate',
    ageDays: 1,
    clientId: CLIENTS.cafe.id,
    sourceText: 'Install new sink 3 hours at $85 an hour sink $240 haul away old sink',
    lines: [
      createSampleLine('labor', 'Install new sink', 8_500, { quantity: 3 }),
      createSampleLine('material', 'Sink', 24_000),
      createSampleLine('other', 'Haul away old sink', 0, {
        needsReview: true,
        reviewReason: 'missingPrice',
        sourceText: 'haul away old sink',
      }),
    ],
  }),
  sentInvoice: createSampleDocument({
    status: 'sent',
    clientId: CLIENTS.cafe.id,
    notes: 'Parts and labor are covered for one year.',
    sourceText: 'Fix kitchen faucet, 2 hours at $85/hr, parts $45, haul away old sink $65',
    lines: [
      createSampleLine('labor', 'Fix kitchen faucet', 8_500, { quantity: 2 }),
      createSampleLine('material', 'Parts', 4_500),
      createSampleLine('service', 'Haul away old sink', 6_500),
    ],
  }),
};

export const PRESETS = {
  serviceCall: createSamplePreset('Service call', {
    lines: [
      createSampleLine('service', 'Trip charge', 6_500),
      createSampleLine('labor', 'Diagnosis and repair', 8_500),
    ],
    terms: 'Due on receipt',
  }),
  drainCleaning: createSamplePreset('Drain cleaning', {
    lines: [createSampleLine('service', 'Snake main drain', 18_500)],
  }),
  waterHeater: createSamplePreset('Water heater swap', {
    lines: [
      createSampleLine('labor', 'Remove and install water heater', 8_500, { quantity: 4 }),
      createSampleLine('material', '50-gallon water heater', 84_500),
      createSampleLine('service', 'Haul away old heater', 6_500),
    ],
    terms: 'Net 30',
    notes: 'The tank has a six-year warranty.',
  }),
};

/** A plumber's recent work, with a document in every status. */
export const TYPICAL_DATA: SampleData = {
  profile: {
    name: 'Harbor Plumbing',
    email: 'office@example.com',
    phone: '(503) 555-0142',
    address: '120 Example Ave, Portland, OR 97201',
    taxId: '00-0000000',
    paymentInstructions: 'Check to Harbor Plumbing, or bank transfer to account 000123456.',
    defaultTaxRate: 8,
    nextInvoiceSeq: 37,
    nextEstimateSeq: 8,
  },
  logoBase64: sampleLogo.base64,
  clients: Object.values(CLIENTS),
  documents: Object.values(DOCUMENTS),
  presets: Object.values(PRESETS),
  drafts: [],
  quota: { used: 1, bonus: 1 },
};
