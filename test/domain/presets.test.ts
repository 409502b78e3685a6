import { applyPreset } from '@/domain/applyPreset';
import { createPresetSearch } from '@/domain/presetSearch';
import { buildDocumentInput, buildPreset } from '@/test/support/builders';

const DEFAULT_TERMS = 'Net 14';

describe('applyPreset', () => {
  test('gives each appended line its own id', () => {
    const preset = buildPreset();
    const input = applyPreset(buildDocumentInput(), preset, DEFAULT_TERMS);

    const { lines } = applyPreset(input, preset, DEFAULT_TERMS);

    expect(new Set(lines.map(({ id }) => id)).size).toBe(3);
  });

  test('clears and flags a price in another currency', () => {
    const input = buildDocumentInput({ currency: 'JPY', lines: [] });

    const { lines } = applyPreset(input, buildPreset({ currency: 'USD' }), DEFAULT_TERMS);

    expect(lines).toMatchObject([
      { rateMinor: 0, needsReview: true, reviewReason: 'presetCurrency' },
    ]);
  });

  test.each([
    ['', 'Warranty', 'Warranty'],
    ['Gate code 4411', '', 'Gate code 4411'],
    ['Gate code 4411', 'Warranty', 'Gate code 4411\nWarranty'],
    ['Gate code 4411\nWarranty', 'Warranty', 'Gate code 4411\nWarranty'],
    ['Unit 4', 'Unit 42 has the key', 'Unit 4\nUnit 42 has the key'],
  ])('notes %j with preset notes %j become %j', (notes, presetNotes, expectedNotes) => {
    const preset = buildPreset({ notes: presetNotes });

    expect(applyPreset(buildDocumentInput({ notes }), preset, DEFAULT_TERMS).notes).toBe(
      expectedNotes,
    );
  });

  test('replaces the default terms and moves the due date', () => {
    const input = applyPreset(
      buildDocumentInput(),
      buildPreset({ terms: 'Net 30' }),
      DEFAULT_TERMS,
    );

    expect(input).toMatchObject({ terms: 'Net 30', dueDate: '2027-04-09' });
  });

  test('keeps a payment period that the user chose', () => {
    const input = buildDocumentInput({ terms: 'Net 7', dueDate: '2027-03-17' });
    const preset = buildPreset({ terms: 'Net 30. 2% late fee' });

    expect(applyPreset(input, preset, DEFAULT_TERMS)).toMatchObject({
      terms: 'Net 7. 2% late fee',
      dueDate: '2027-03-17',
    });
  });
});

describe('createPresetSearch', () => {
  const searchPresets = createPresetSearch([
    buildPreset({ name: 'Café deep clean', lines: [] }),
    buildPreset({ name: 'Faucet repair' }),
  ]);

  test.each([
    ['', ['Café deep clean', 'Faucet repair']],
    ['CLEAN cafe', ['Café deep clean']],
    ['kitchen', ['Faucet repair']],
    ['roof', []],
  ])('query "%s" finds %j', (query, expectedNames) => {
    expect(searchPresets(query).map(({ name }) => name)).toEqual(expectedNames);
  });
});
