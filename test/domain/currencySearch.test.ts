import { searchCurrencies } from '@/domain/currencySearch';

function searchCodes(query: string, selectedCode = 'USD') {
  return searchCurrencies(query, selectedCode).map(({ code }) => code);
}

test.each([
  ['jpy', 'JPY'],
  [' Euros ', 'EUR'],
  ['pound', 'GBP'],
  ['£', 'GBP'],
  ['dollar canadian', 'CAD'],
  ['colon', 'CRC'],
])('"%s" lists %s first', (query, expectedCode) => {
  expect(searchCodes(query)[0]).toBe(expectedCode);
});

test('an empty query lists the selected currency first', () => {
  expect(searchCodes('', 'ZAR')[0]).toBe('ZAR');
});

test('an unknown name matches nothing', () => {
  expect(searchCodes('doubloon')).toEqual([]);
});
