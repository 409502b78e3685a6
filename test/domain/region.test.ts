import { formatCalendarDate } from '@/domain/calendarDate';
import { formatMoney } from '@/domain/money';
import { getRegionSettings } from '@/domain/region';

test.each([
  ['en-US', 'US', 'USD', { locale: 'en-US', currency: 'USD', paperSize: 'letter' }],
  ['en-US', 'GB', 'GBP', { locale: 'en-GB', currency: 'GBP', paperSize: 'a4' }],
  ['fr-CA', 'CA', 'CAD', { locale: 'fr-CA', currency: 'CAD', paperSize: 'letter' }],
  ['en', null, null, { locale: 'en-US', currency: 'USD', paperSize: 'letter' }],
])(
  'derives the settings for %s in region %s',
  (languageTag, regionCode, currencyCode, expected) => {
    expect(getRegionSettings({ languageTag, regionCode, currencyCode })).toEqual(expected);
  },
);

test.each([
  ['en-US', 'Mar 10, 2027'],
  ['en-GB', '10 Mar 2027'],
])('formats a date in %s as "%s"', (locale, expected) => {
  expect(formatCalendarDate('2027-03-10', locale)).toBe(expected);
});

test.each([
  [8, 'JPY', '¥8'],
  [125050, 'USD', '$1,250.50'],
  [12435, 'BHD', 'BHD\u00a012.435'],
])('formats %i minor units of %s as %s', (amountMinor, currency, expected) => {
  expect(formatMoney(amountMinor, currency, 'en-US')).toBe(expected);
});
