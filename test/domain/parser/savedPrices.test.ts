import { parseLines, parseText } from './support';

const savedLineItems = [
  { kind: 'material', description: 'Wax ring', unit: 'ea', rateMinor: 900, taxable: true },
  { kind: 'labor', description: 'Fix faucet', unit: 'hr', rateMinor: 8500, taxable: false },
  { kind: 'material', description: 'Wax ring', unit: 'ea', rateMinor: 700, taxable: true },
  { kind: 'service', description: 'Trip charge', unit: 'ea', rateMinor: 6500, taxable: true },
  { kind: 'material', description: 'Copper pipe', unit: 'ft', rateMinor: 400, taxable: true },
];

test.each([
  ['two hours labor and a wax ring', ['Labor: 2 hr × 8500', 'Wax ring: 1 ea × 900']],
  ['trip charge, 3 wax rings', ['Trip charge: 1 ea × 6500', 'Wax rings: 3 ea × 900']],
  ['10 feet of pipe', ['Pipe: 10 ft × 400']],
])('prices "%s" from the newest saved items', (text, expectedLines) => {
  expect(parseLines(text, { savedLineItems })).toEqual(
    expectedLines.map((line) => `${line} (savedPrice)`),
  );
});

test('takes the kind and taxability of the saved item', () => {
  expect(parseText('2 hours', { savedLineItems }).lines).toMatchObject([
    { kind: 'labor', taxable: false },
  ]);
});

test.each([
  ['wax ring $12', 'Wax ring: 1 ea × 1200'],
  ['wax ring no charge', 'Wax ring: 1 ea × 0'],
  ['wax ring price TBD', 'Wax ring: 1 ea × 0 (missingPrice)'],
  ['a faucet', 'Faucet: 1 ea × 0 (missingPrice)'],
  ['3 meters of pipe', 'Pipe: 3 m × 0 (missingPrice)'],
])('uses no saved price for "%s"', (text, expectedLine) => {
  expect(parseLines(text, { savedLineItems })).toEqual([expectedLine]);
});

test.each([
  ['demo 3 hours at $50, cleanup 1 hour', 'Cleanup: 1 hr × 5000 (repeatedRate)'],
  ['demo 3 hours at $50, cleanup 1 hour at the same rate', 'Cleanup: 1 hr × 5000'],
  ['My rate is $50 an hour. Demo 3 hours, cleanup 1 hour.', 'Cleanup: 1 hr × 5000'],
])('prefers the rate that "%s" states elsewhere', (text, expectedLine) => {
  expect(parseLines(text, { savedLineItems })).toEqual(['Demo: 3 hr × 5000', expectedLine]);
});
