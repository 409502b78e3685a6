import { parseLines, parseText } from './support';

test.each([
  ['2 hours at $90, no wait, make that three hours', 'Labor: 3 hr × 9000'],
  ['2 hours at $45 an hour actually make that $50', 'Labor: 2 hr × 5000'],
  ['2 hours at 80 I mean 85', 'Labor: 2 hr × 8500'],
  ['3 hours at $80 wait it was 4 hours', 'Labor: 4 hr × 8000'],
  ['1 hour at 95 scratch that 2 hours at 90', 'Labor: 2 hr × 9000'],
  ['Two, sorry, three covers at $6 each', 'Covers: 3 ea × 600'],
  ['3 outlets at $40 each make that 4', 'Outlets: 4 ea × 4000'],
  ['5 bags of mulch at $4 sorry 6 bags', 'Bags of mulch: 6 ea × 400'],
  ['valve $50, not $45', 'Valve: 1 ea × 5000'],
  ['fix the kitchen, sorry, bathroom faucet $90', 'Fix the bathroom faucet: 1 ea × 9000'],
])('applies the correction in "%s"', (text, expectedLine) => {
  expect(parseLines(text)).toEqual([expectedLine]);
});

test('corrects an earlier item by its name', () => {
  expect(parseLines('faucet $120 hose $20 actually the faucet was $140')).toEqual([
    'Faucet: 1 ea × 14000',
    'Hose: 1 ea × 2000',
  ]);
});

test('flags a number that could correct the count or the price', () => {
  expect(parseLines('10 bags at $8 make that 12')).toEqual([
    'Bags: 10 ea × 1200 (ambiguousNumber)',
  ]);
});

test('does not correct a price after the next item is named', () => {
  expect(parseLines('faucet $120 the valve was actually $30')).toEqual([
    'Faucet: 1 ea × 12000',
    'Valve: 1 ea × 3000',
  ]);
});

test('flags an item that the next one may replace', () => {
  expect(parseLines('faucet $120, no wait, toilet $150')).toEqual([
    'Faucet: 1 ea × 12000 (ambiguousNumber)',
    'Toilet: 1 ea × 15000',
  ]);
});

test('does not read an instruction to wait as a correction', () => {
  expect(parseLines('2 hours at $50 sealer $18 wait 24 hours before use')).toEqual([
    'Labor: 2 hr × 5000',
    'Sealer: 1 ea × 1800',
  ]);
});

test.each([
  'mow $50 permit $20 scratch that',
  'permit $20 never mind mow $50',
  'permit $20, mow $50, forget the permit',
  'Permit $20, mow $50. Actually, take off the permit.',
])('removes the line that "%s" takes back', (text) => {
  expect(parseLines(text)).toEqual(['Mow: 1 ea × 5000']);
});

test('flags a removal that names no line', () => {
  expect(parseText('mow $50, forget the permit').lines[1].reviewReason).toBe('unclearCorrection');
});

test('takes back a statement and keeps the line before it', () => {
  expect(parseText('mow $50, 10% off, scratch that')).toEqual(parseText('mow $50'));
});

test.each(['due in 14 days, make that 5 days', 'due Friday, no, Monday', 'net 10 sorry net 5'])(
  'corrects the due date in "%s"',
  (text) => {
    expect(parseText(text)).toEqual({ lines: [], dueDate: '2027-03-15' });
  },
);
