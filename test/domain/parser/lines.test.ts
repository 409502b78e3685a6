import { MAX_DESCRIPTION_LENGTH, MAX_LINE_COUNT } from '@/domain/limits';

import { parseLines, parseText } from './support';

describe('item boundaries', () => {
  test.each([
    'Fix kitchen faucet, 2 hours at $85/hr, parts $45',
    'fix kitchen faucet 2 hours at $85 an hour parts $45',
    'fix kitchen faucet two hours at eighty five bucks an hour and parts were forty five dollars',
    'FIX KITCHEN FAUCET 2H @ 85\nPARTS 45',
    'Fix kitchen faucet. It took 2 hours. My rate is $85. Parts, $45.',
    '2 hours at $85 to fix kitchen faucet plus $45 in parts',
    'I charge $85 an hour, fix kitchen faucet 2 hours, $45 parts',
    'fix kitchen faucet 2 hrs x $85 = $170, parts $45, total $215',
  ])('reads labor and parts from %j', (text) => {
    expect(parseLines(text)).toEqual(['Fix kitchen faucet: 2 hr × 8500', 'Parts: 1 ea × 4500']);
  });

  test.each([
    ['patch and sand nail holes $60', 'Patch and sand nail holes'],
    ['Mow, edge, and blow, $60.', 'Mow, edge, and blow'],
    ['$60 for stakes and ties', 'Stakes and ties'],
    ['fix gate $60 parts and labor', 'Fix gate, parts and labor'],
    ['okay so I um fixed the gate and that was $60', 'Fixed the gate'],
    ['valve (brass) $60', 'Valve (brass)'],
  ])('reads one item from "%s"', (text, expectedDescription) => {
    expect(parseLines(text)).toEqual([`${expectedDescription}: 1 ea × 6000`]);
  });

  test('separates unpriced time from the item after it', () => {
    expect(parseLines('fixed the ladder 3 hours the hinge was $29')).toEqual([
      'Fixed the ladder: 3 hr × 0 (missingPrice)',
      'Hinge: 1 ea × 2900',
    ]);
  });

  test('keeps the words that produced each line', () => {
    const { lines } = parseText('Fix faucet, 2 hours at $85/hr, and parts $45');

    expect(lines.map((line) => line.sourceText)).toEqual([
      'Fix faucet, 2 hours at $85/hr',
      'parts $45',
    ]);
  });
});

describe('quantity and rate', () => {
  test.each([
    ['320 square feet of tile at $9', 'Tile: 320 sq ft × 900'],
    ['tile is $9 a square foot and we need 320 square feet', 'Tile: 320 sq ft × 900'],
    ['Shutters are $45 each, and there are 12 of them', 'Shutters: 12 ea × 4500'],
    ['shingles 66 bundles @ $41', 'Shingles (per bundle): 66 ea × 4100'],
    ['ten bags of compost for $70 total', 'Bags of compost: 10 ea × 700'],
    ['replaced 20 shingles, 650 flat', 'Replaced 20 shingles: 1 ea × 65000'],
    ['12 tubes, $96 for the box', 'Tubes: 12 ea × 800'],
    ['dog walking 10 walks at 22 dollars', 'Dog walking (per walk): 10 ea × 2200'],
    ['piano lessons 4 lessons at $40', 'Piano lessons: 4 ea × 4000'],
    ['moved 40 boxes at $5', 'Moved boxes: 40 ea × 500'],
    ['45 minutes at $2 a minute', 'Labor: 0.75 hr × 12000'],
    ['2 hours at $25 a half hour', 'Labor: 2 hr × 5000'],
    ['3 dozen cookies at $18 a dozen', 'Cookies: 36 ea × 150'],
    ['2000 postcards at $80 per thousand', 'Postcards: 2000 ea × 8'],
    ['labor $240 (3 hours at $80)', 'Labor: 3 hr × 8000'],
    ['3 valves for $50', '3 valves: 1 ea × 5000'],
    ['two guys, three hours each at $50 an hour', 'Labor (crew of 2): 6 hr × 5000'],
    ['3 movers 4 hours at $90 an hour for the crew', 'Labor (crew of 3): 4 hr × 9000'],
    ['8 hours a day for 3 days at $50 an hour', 'Labor (3 days): 24 hr × 5000'],
    ['3 visits of 2 hours at $50 an hour', '3 visits: 6 hr × 5000'],
    ['4 two hour lessons at $50 an hour', '4 lessons: 8 hr × 5000'],
    ['hung 3 doors, total of 5 hours at $60 an hour', 'Hung 3 doors: 5 hr × 6000'],
    ['15 miles each way at 70 cents a mile', 'Mileage: 30 mi × 70'],
    ['200 miles at $0.655 a mile', '200 miles: 1 ea × 13100'],
    ['tightened the handrail no charge', 'Tightened the handrail: 1 ea × 0'],
    ['diagnostic fee $89, waived', 'Diagnostic fee: 1 ea × 0'],
  ])('reads "%s"', (text, expectedLine) => {
    expect(parseLines(text)).toEqual([expectedLine]);
  });
});

describe('flags', () => {
  test.each([
    ['haul away old sink', 'Haul away old sink: 1 ea × 0 (missingPrice)'],
    ['skylight price to be determined', 'Skylight: 1 ea × 0 (missingPrice)'],
    ['outlets $40 each', 'Outlets: 1 ea × 4000 (missingQuantity)'],
    ['$150', 'Item: 1 ea × 15000 (missingDescription)'],
    ['2 planters $90', 'Planters: 2 ea × 4500 (unitPriceOrTotal)'],
    ['2 hours $85', 'Labor: 2 hr × 8500 (unitPriceOrTotal)'],
    ['3 movers 4 hours at $150 an hour', 'Labor (crew of 3): 4 hr × 15000 (crewRate)'],
    ['me and Joe 4 hours at $50', 'Labor (crew of 2): 8 hr × 5000 (crewRate)'],
    ['Joe and I tiled 4 hours at $50 each', 'Joe and I tiled: 4 hr × 5000 (crewRate)'],
    ['40 miles at 67', 'Mileage: 40 mi × 6700 (ambiguousNumber)'],
    ['first hour free', 'First hour: 1 ea × 0 (chargeOrCredit)'],
    ['2 days at $50 an hour', 'Labor: 2 day × 5000 (unitMismatch)'],
    ['refund on the valve $20', 'Refund on the valve: 1 ea × 2000 (chargeOrCredit)'],
    ['goodwill -50', 'Goodwill: 1 ea × 5000 (chargeOrCredit)'],
    ['500 flyers at $120', 'Flyers: 500 ea × 12000 (unitPriceOrTotal)'],
    ['3 visits at $50 flat', '3 visits: 1 ea × 5000 (unitPriceOrTotal)'],
    ['mowed twice at $45', 'Mowed twice: 1 ea × 4500 (missingQuantity)'],
    ['2 fans 3 days at $30 a day', '2 fans: 3 day × 3000 (ambiguousNumber)'],
    ['trip charge sixty two hours at eighty', 'Trip charge: 62 hr × 8000 (ambiguousNumber)'],
    ['4 lessons, 30 minutes each, at $35', '4 lessons: 2 hr × 3500 (ambiguousNumber)'],
    ['optional sealer $80', 'Optional sealer: 1 ea × 8000 (priceInNote)'],
  ])('flags "%s"', (text, expectedLine) => {
    expect(parseLines(text)).toEqual([expectedLine]);
  });

  test.each([
    'install $500 including $120 in parts',
    'parts $80 marked up to $100',
    'materials $150 (paint $100)',
  ])('flags the second price of "%s"', (text) => {
    expect(parseText(text).lines[1].reviewReason).toBe('overlappingPrice');
  });

  test('flags a stated total that the lines do not add up to', () => {
    expect(parseLines('labor $170, parts $45, total $300')[2]).toBe(
      'Total $300: 1 ea × 0 (totalMismatch)',
    );
  });

  test('returns unreadable text as one flagged line', () => {
    expect(parseText('Testing, testing. Is this thing on?').lines).toMatchObject([
      { kind: 'other', rateMinor: 0, needsReview: true },
    ]);
  });

  test.each(['', ' \n ', 'um, okay'])('returns no line for %j', (text) => {
    expect(parseText(text)).toEqual({ lines: [] });
  });
});

describe('kinds', () => {
  test.each([
    ['my time $130', 'labor'],
    ['tiled the mudroom 2 days at $450', 'labor'],
    ['excavator rental 1 day at $325', 'service'],
    ['trip charge $65', 'service'],
    ['paint the door $85', 'service'],
    ['dishwasher install $165', 'service'],
    ['reweave 6 chairs at $55', 'service'],
    ['septic pump out $375', 'service'],
    ['manicure $45 nail art $15', 'service'],
    ['paint $85', 'material'],
    ['paint rollers $12', 'material'],
    ['6 recessed lights at $32', 'material'],
    ['deep clean $240 baseboards $40', 'service'],
    ['built a closet $240 baseboards $40', 'material'],
  ])('ends "%s" with a %s line', (text, expectedKind) => {
    expect(parseText(text).lines.at(-1).kind).toBe(expectedKind);
  });
});

describe('limits', () => {
  test.each(['100000 bricks at $1', '0 hours at $85', 'roof $99,000,000,000'])(
    'keeps the text of "%s" in a flagged line',
    (text) => {
      expect(parseText(text).lines).toMatchObject([
        { quantity: 1, rateMinor: 0, reviewReason: 'overLimit', sourceText: text },
      ]);
    },
  );

  test('shortens a long description and keeps its source', () => {
    const text = `${'pipe '.repeat(MAX_DESCRIPTION_LENGTH)}$5`;

    const [line] = parseText(text).lines;

    expect(line.description).toHaveLength(MAX_DESCRIPTION_LENGTH);
    expect(line).toMatchObject({ reviewReason: 'overLimit', sourceText: text });
  });

  test('collects the lines that do not fit in a last, flagged line', () => {
    const lines = parseLines('nut $1\n'.repeat(MAX_LINE_COUNT + 1));

    expect(lines).toHaveLength(MAX_LINE_COUNT);
    expect(lines.at(-1)).toBe('Nut $1 nut $1: 1 ea × 0 (overLimit)');
  });
});
