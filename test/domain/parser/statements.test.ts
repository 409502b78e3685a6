import { MAX_LONG_TEXT_LENGTH } from '@/domain/limits';

import { parseLines, parseText } from './support';

const ITEM = 'deck repair $3000';
const { lines: ITEM_LINES } = parseText(ITEM);

describe('due dates', () => {
  test.each([
    ['net 30', '2027-04-09'],
    ['Terms: net fifteen', '2027-03-25'],
    ['do in 30 days', '2027-04-09'],
    ['due in two weeks', '2027-03-24'],
    ['payment due within a month', '2027-04-10'],
    ['due on receipt', '2027-03-10'],
    ['due tomorrow', '2027-03-11'],
    ['due Friday', '2027-03-12'],
    ['due a week from Friday', '2027-03-19'],
    ['due at the end of the month', '2027-03-31'],
    ['due by the end of next month', '2027-04-30'],
    ['due on the 5th', '2027-04-05'],
    ['due March twenty fifth', '2027-03-25'],
    ['due March twenty-third', '2027-03-23'],
    ['due April 1, 2028', '2028-04-01'],
    ['due 4/5', '2027-04-05'],
    ['due 2027-04-05', '2027-04-05'],
  ])('reads "%s"', (phrase, dueDate) => {
    expect(parseText(`${ITEM} ${phrase}`)).toEqual({ lines: ITEM_LINES, dueDate });
  });

  test.each([
    ['en-GB', 'due 4/5'],
    ['de-DE', 'due 4.5.2027'],
  ])('reads the day first in %s', (locale, text) => {
    expect(parseText(text, { locale }).dueDate).toBe('2027-05-04');
  });
});

describe('discounts', () => {
  test.each([
    ['10 percent off', 'percent', 10],
    ['give her a 5% senior discount', 'percent', 5],
    ['military discount 10%', 'percent', 10],
    ['take fifty bucks off the total', 'amount', 5000],
    ['knock off $20 for being a repeat customer', 'amount', 2000],
    ['minus $25 coupon', 'amount', 2500],
    ['discount $20', 'amount', 2000],
  ])('reads "%s"', (phrase, type, value) => {
    expect(parseText(`${ITEM} ${phrase}`)).toEqual({
      lines: ITEM_LINES,
      discount: { type, value },
    });
  });

  test('does not read a count after "took off" as a discount', () => {
    expect(parseLines('took off 2 doors at $40')).toEqual(['Took off doors: 2 ea × 4000']);
  });
});

describe('tax', () => {
  test.each([
    ['sales tax 8.25%', 8.25],
    ['seven percent tax', 7],
    ['add tax at 7 and a quarter percent', 7.25],
    ['plus VAT at 20%', 20],
    ['no tax', 0],
  ])('reads "%s"', (phrase, taxRate) => {
    expect(parseText(`${ITEM} ${phrase}`)).toEqual({ lines: ITEM_LINES, taxRate });
  });

  test.each([
    'labor $200 no tax parts $80 tax 8%',
    'labor $200 parts $80 no tax on labor tax 8%',
    'labor $200 parts $80 8% tax on parts only',
    'Labor is not taxable. Labor $200, parts $80.',
  ])('exempts only the labor in "%s"', (text) => {
    expect(parseText(text).lines.map((line) => line.taxable)).toEqual([false, true]);
  });

  test('gives each of two adjacent percentages to its own statement', () => {
    expect(parseText('discount 10% tax 7%')).toMatchObject({ discount: { value: 10 }, taxRate: 7 });
  });
});

describe('payments', () => {
  test.each([
    'she prepaid $500',
    'they already gave me a $500 deposit',
    'they put down five hundred',
    'deposit of $500 already paid',
    'less $500 deposit',
    'minus the $500 they gave me',
    'customer paid $500 by check',
  ])('reads "%s"', (phrase) => {
    expect(parseText(`${ITEM} ${phrase}`)).toEqual({ lines: ITEM_LINES, amountPaidMinor: 50000 });
  });

  test('reads what the speaker paid as a price', () => {
    expect(parseLines('I paid $40 for the valve')).toEqual(['Valve: 1 ea × 4000']);
  });
});

describe('unclear statements', () => {
  test.each([
    ['due June 31', 'unclearDueDate'],
    ['net 30, due Friday', 'unclearDueDate'],
    ['150% off', 'unclearDiscount'],
    ['10% off the labor', 'unclearDiscount'],
    ['10% off and $20 off', 'unclearDiscount'],
    ['plus tax', 'unclearTax'],
    ['tax $12', 'unclearTax'],
    ['deposit $500', 'unclearPayment'],
    ['she paid half', 'unclearPayment'],
    ['note the gate sticks latch $20', 'priceInNote'],
    ['note the gate sticks latch 20', 'priceInNote'],
  ])('flags "%s"', (phrase, reviewReason) => {
    expect(parseText(`${ITEM} ${phrase}`).lines).toMatchObject([
      ...ITEM_LINES,
      { kind: 'other', rateMinor: 0, reviewReason },
    ]);
  });
});

describe('notes', () => {
  test.each([
    ['Note: gate code is 4417', 'Gate code is 4417.'],
    ['add a note that the dog bites', 'The dog bites.'],
    ['90 day warranty on labor', '90 day warranty on labor.'],
    ['$500 deposit to start', '$500 deposit to start.'],
    ['10% off if paid by Friday', '10% off if paid by Friday.'],
    ['Job takes about 3 days.', 'Job takes about 3 days.'],
    ['The post is starting to rot.', 'The post is starting to rot.'],
    ['3% credit card fee', '3% credit card fee.'],
    ['Next service due in 6 months.', 'Next service due in 6 months.'],
    ['If the joists are rotten, add $400.', 'If the joists are rotten, add $400.'],
  ])('reads "%s"', (phrase, notes) => {
    expect(parseText(`${ITEM}. ${phrase}`)).toEqual({ lines: ITEM_LINES, notes });
  });

  test('moves the part of a note that is over the limit to a flagged line', () => {
    const { notes, lines } = parseText(`note ${'a'.repeat(MAX_LONG_TEXT_LENGTH)}bc`);

    expect(notes).toHaveLength(MAX_LONG_TEXT_LENGTH);
    expect(lines).toMatchObject([{ reviewReason: 'overLimit', sourceText: 'bc.' }]);
  });
});
