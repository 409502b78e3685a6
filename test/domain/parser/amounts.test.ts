import { parseLines, parseText } from './support';

describe('prices', () => {
  test.each([
    ['$1,250.50', 125050],
    ['45$', 4500],
    ['85 bucks', 8500],
    ['$85 dollars', 8500],
    ['1.5k', 150000],
    ['90 cents', 90],
    ['forty-five dollars', 4500],
    ['a hundred and twenty', 12000],
    ['twelve hundred', 120000],
    ['two thousand three hundred and fifty', 235000],
    ['a grand', 100000],
    ['two and a half grand', 250000],
    ['a buck fifty', 150],
    ['twenty dollars and five cents', 2005],
    ['six point two five', 625],
  ])('reads "%s"', (price, expectedMinor) => {
    expect(parseLines(`valve ${price}`)).toEqual([`Valve: 1 ea × ${expectedMinor}`]);
  });

  test.each([
    ['one fifty', 15000],
    ['1:30', 13000],
    ['nineteen ninety-nine', 1999],
    ['$200 to $300', 30000],
    ['$45,2', 4520],
  ])('flags its reading of "%s"', (price, expectedMinor) => {
    expect(parseLines(`valve ${price}`)).toEqual([
      `Valve: 1 ea × ${expectedMinor} (ambiguousNumber)`,
    ]);
  });

  test.each([
    ['3 hours at one twenty five an hour', 'Labor: 3 hr × 12500'],
    ['40 feet of pipe at two fifty a foot', 'Pipe: 40 ft × 250'],
  ])('takes the scale of "%s" from its unit', (text, expectedLine) => {
    expect(parseLines(text)).toEqual([expectedLine]);
  });
});

describe('durations', () => {
  test.each([
    ['3h', 3],
    ['2 1/2 hours', 2.5],
    ['2½ hrs', 2.5],
    ['2 and a half hours', 2.5],
    ['an hour and a half', 1.5],
    ['half an hour', 0.5],
    ['three quarters of an hour', 0.75],
    ['45 minutes', 0.75],
    ['1 hour and 15 minutes', 1.25],
    ['2h30m', 2.5],
    ['2:15 hours', 2.25],
    ['a couple of hours', 2],
    ['for hours', 4],
  ])('reads "%s"', (duration, expectedHours) => {
    expect(parseLines(`${duration} at $80`)).toEqual([`Labor: ${expectedHours} hr × 8000`]);
  });

  test('flags minutes that are no exact number of thousandths of an hour', () => {
    expect(parseLines('20 minutes at $90')).toEqual(['Labor: 0.333 hr × 9000 (roundedNumber)']);
  });
});

describe('numbers in descriptions', () => {
  test.each([
    '50 gallon water heater',
    '2 gal expansion tank',
    '20 amp breaker',
    '12/2 wire',
    '12 by 14 deck',
    'NEMA 14-50 receptacle',
    'Cat 6 cable',
    'Ram 1500 brakes',
    'Hung a 65 in TV',
    'Set of 4 tires',
    '96% furnace',
    '24 hour emergency call',
    'Recaulk tub in unit 12',
    'Fix sink at 42 Elm Street',
    'Oil change on a 2015 Camry',
    'Move a grand piano',
    'Deep clean 3 bed 2 bath',
    'Mow 2 acre lot',
    'Bookkeeping for February 2027',
    'Tax return for 2026',
    'Shed 10 x 12',
    'Silverado 2500 brakes',
    'R 38 insulation',
    'Lockout at 2 in the morning',
    'Fertilizer visit 2 of 4',
    'Upgrade panel from 100 to 200 amps',
    'Removed oak 60 feet tall',
    'Water heater 50 gallon',
    'Logo with 3 revisions',
    '1500 word article',
  ])('keeps "%s" whole', (description) => {
    expect(parseLines(`${description} $90`)).toEqual([`${description}: 1 ea × 9000`]);
  });

  test.each([
    'Fluidmaster 400 fill valve',
    'Replaced 1222 cartridge',
    'Oil change 2015 camry',
    'Wedding cake, serves 100',
    'Mowing 4 x 48 string trimming',
    'Subpanel, 385 feeder cable',
  ])('keeps "%s" whole and flags its number', (description) => {
    expect(parseLines(`${description} $90`)).toEqual([
      `${description}: 1 ea × 9000 (ambiguousNumber)`,
    ]);
  });

  test('flags a model number where prices have no currency', () => {
    expect(parseLines('Honda 200 wax 40')).toEqual([
      'Honda 200 wax: 1 ea × 4000 (ambiguousNumber)',
    ]);
  });
});

describe('numbers without a unit or currency', () => {
  test.each([
    ['hub 189 axle nut 9', ['Hub: 1 ea × 18900', 'Axle nut: 1 ea × 900']],
    ['mowing 45 edging 15', ['Mowing: 1 ea × 4500', 'Edging: 1 ea × 1500']],
    ['replace twelve outlets at 25', ['Replace outlets: 12 ea × 2500']],
    ['tubing 8 labor 2 hours at 90', ['Tubing: 1 ea × 800', 'Labor: 2 hr × 9000']],
    ['labor 145 / trip 35', ['Labor: 1 ea × 14500', 'Trip: 1 ea × 3500']],
    ['labor-150 parts-40', ['Labor: 1 ea × 15000', 'Parts: 1 ea × 4000']],
    ['1) demo 400 2) tile 600', ['Demo: 1 ea × 40000', 'Tile: 1 ea × 60000']],
    ['fixed the table for 320 thanks', ['Fixed the table: 1 ea × 32000']],
    ['(2) filters at 19', ['Filters: 2 ea × 1900']],
    ['half a dozen stakes at 2', ['Stakes: 6 ea × 200']],
    ['filters 2 x 19', ['Filters: 2 ea × 1900']],
    ['filters x2 @ 19', ['Filters: 2 ea × 1900']],
    ['filter $19 x 2', ['Filter: 2 ea × 1900']],
    ['and too filters at $19 each', ['Filters: 2 ea × 1900']],
    ['two 3/4 inch valves at 24', ['3/4 inch valves: 2 ea × 2400']],
  ])('reads "%s"', (text, expectedLines) => {
    expect(parseLines(text)).toEqual(expectedLines);
  });

  test('flags digits that could be a label, before a price with a currency', () => {
    expect(parseLines('cabin 204 fix rod $35')[0]).toBe('Cabin: 1 ea × 20400 (ambiguousNumber)');
  });

  test('separates a spoken rate from the count after it', () => {
    expect(parseLines('four hours at fifty two gallons of paint at forty')).toEqual([
      'Labor: 4 hr × 5000 (ambiguousNumber)',
      'Paint: 2 gal × 4000',
    ]);
  });
});

describe('currency and locale', () => {
  test.each([
    ['JPY', 'en-US', 'valve ¥8,000', 8000],
    ['BHD', 'en-US', 'valve 12.435', 12435],
    ['GBP', 'en-GB', 'valve twenty two pounds fifty', 2250],
    ['GBP', 'en-GB', 'valve eighty quid', 8000],
    ['EUR', 'de-DE', 'valve 1.250,50 €', 125050],
    ['EUR', 'de-DE', 'valve 12,5 euros', 1250],
  ])('reads %s in %s from "%s"', (currency, locale, text, expectedMinor) => {
    expect(parseLines(text, { currency, locale })).toEqual([`Valve: 1 ea × ${expectedMinor}`]);
  });

  test('tells pounds of weight from pounds sterling', () => {
    expect(parseLines('2 pounds of freon at 40 pounds a pound', { currency: 'GBP' })).toEqual([
      'Freon: 2 lb × 4000',
    ]);
  });

  test('flags a price in another currency than the document has', () => {
    expect(parseText('valve €20').lines[0].reviewReason).toBe('otherCurrency');
  });

  test('flags a price with more decimals than the currency has', () => {
    expect(parseLines('valve 80.5', { currency: 'JPY' })).toEqual([
      'Valve: 1 ea × 81 (roundedNumber)',
    ]);
  });
});
