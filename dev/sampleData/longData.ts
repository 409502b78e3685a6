import times from 'lodash/times';

import {
  createSampleClient,
  createSampleDocument,
  createSampleLine,
  createSamplePreset,
  type SampleData,
} from './SampleData';
import sampleLogo from './sampleLogo.json';

const LONG_DESCRIPTION =
  'Remove the corroded galvanized risers on floors 1 to 24 and replace them with insulated copper';

export const LONG_CLIENTS = {
  association: createSampleClient(
    'The Residences at Willamette Riverfront Condominium Owners’ Association',
    {
      email: 'accounts.payable.department@willamette-riverfront-residences.example',
      phone: '+1 (503) 555-0199 extension 20417',
      address:
        'Attention: Facilities and Capital Projects\n18800 Southwest Riverfront Promenade, Suite 2400\nPortland, OR 97239',
      notes: 'Every invoice needs the purchase order number and a signed lien waiver attached.',
    },
  ),
  german: createSampleClient('Müller-Lüdenscheidt Grundstücksverwaltungsgesellschaft mbH'),
  japanese: createSampleClient('株式会社みなと総合設備メンテナンス東京本社'),
  bahraini: createSampleClient('Al Manama Waterfront Hospitality and Resorts Company'),
};

export const LONG_DOCUMENTS = {
  euroInvoice: createSampleDocument({
    status: 'sent',
    ageDays: 400,
    clientId: LONG_CLIENTS.german.id,
    currency: 'EUR',
    taxRate: 19,
    lines: [createSampleLine('service', 'Heizungsanlagenmodernisierung', 184_250_000)],
  }),
  overdueInvoice: createSampleDocument({
    status: 'sent',
    ageDays: 50,
    clientId: LONG_CLIENTS.association.id,
    lines: times(40, (index) =>
      createSampleLine('service', `Repipe all units on floor ${index + 1}`, 4_875_000),
    ),
  }),
  yenInvoice: createSampleDocument({
    status: 'sent',
    ageDays: 9,
    clientId: LONG_CLIENTS.japanese.id,
    currency: 'JPY',
    taxRate: 10,
    lines: [createSampleLine('service', '給排水設備の更新工事', 8_640_000)],
  }),
  dinarInvoice: createSampleDocument({
    status: 'paid',
    ageDays: 5,
    clientId: LONG_CLIENTS.bahraini.id,
    currency: 'BHD',
    lines: [createSampleLine('material', 'Desalination pump set', 1_204_312_435)],
  }),
  acceptedEstimate: createSampleDocument({
    type: 'estimate',
    status: 'accepted',
    ageDays: 2,
    clientId: LONG_CLIENTS.association.id,
    lines: [createSampleLine('service', LONG_DESCRIPTION, 765_432_100)],
  }),
  draftInvoice: createSampleDocument({
    clientId: LONG_CLIENTS.association.id,
    discountType: 'percent',
    discountValue: 12.5,
    amountPaidMinor: 100_000_000,
    notes: 'Water will be shut off one floor at a time, between 9 and 3, with two days of notice.',
    lines: [
      createSampleLine('labor', LONG_DESCRIPTION, 18_550, { quantity: 12_480.25 }),
      createSampleLine('material', 'Variable-speed booster pump station', 123_456_789),
      createSampleLine('other', 'Permits and inspections', 4_820_000, { taxable: false }),
    ],
  }),
};

/** Long names, seven-figure totals and several currencies, for finding layouts that overflow. */
export const LONG_DATA: SampleData = {
  profile: {
    name: 'Featherstonehaugh & Daughters Commercial Plumbing, Heating and Fire Protection',
    email: 'commercial.accounts.receivable@featherstonehaugh-and-daughters.example',
    phone: '+1 (503) 555-0142 extension 3300',
    address: '12500 Northwest Industrial Park Boulevard, Building 14\nPortland, OR 97210',
    taxId: '00-0000000',
    defaultTaxRate: 8.875,
    defaultTerms: 'Net 45, with 1.5% a month charged on late balances',
    defaultDueDays: 45,
    invoicePrefix: 'COMMERCIAL-INV-',
    estimatePrefix: 'COMMERCIAL-EST-',
    nextInvoiceSeq: 104_230,
  },
  logoBase64: sampleLogo.base64,
  clients: Object.values(LONG_CLIENTS),
  documents: Object.values(LONG_DOCUMENTS),
  presets: [
    createSamplePreset('Whole-building domestic water riser replacement, occupied high-rise', {
      lines: [createSampleLine('service', LONG_DESCRIPTION, 248_000_000)],
    }),
    createSamplePreset('Jahreswartung der Heizungsanlage', {
      currency: 'EUR',
      lines: [createSampleLine('service', 'Wartung', 1_250_000)],
    }),
  ],
  drafts: [],
  quota: { used: 1, bonus: 12 },
};
