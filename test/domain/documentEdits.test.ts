import {
  alignDueDateWithTerms,
  changeDueDate,
  changeIssueDate,
  changeType,
} from '@/domain/documentEdits';
import { setTermsDueDays } from '@/domain/paymentTerms';
import { buildDocumentInput } from '@/test/support/builders';

const INVOICE = buildDocumentInput({
  issueDate: '2027-03-10',
  dueDate: '2027-03-24',
  terms: 'Net 14',
});
const ESTIMATE = { ...INVOICE, type: 'estimate' } as const;

describe('changeIssueDate', () => {
  test('keeps the number of days to pay', () => {
    expect(changeIssueDate(INVOICE, '2027-04-01').dueDate).toBe('2027-04-15');
  });

  test('adds no due date', () => {
    expect(changeIssueDate({ ...INVOICE, dueDate: null }, '2027-04-01').dueDate).toBeNull();
  });
});

describe('changeDueDate', () => {
  test.each([
    ['Net 14', '2027-04-09', 'Net 30'],
    ['Net 14', '2027-03-10', 'Due on receipt'],
    ['Net 14. 2% late fee', '2027-03-17', 'Net 7. 2% late fee'],
    ['Cash only', '2027-03-17', 'Cash only'],
    ['Net 14', null, ''],
    ['Cash only', null, 'Cash only'],
  ])('terms "%s" with due date %s become "%s"', (terms, dueDate, expectedTerms) => {
    expect(changeDueDate({ ...INVOICE, terms }, dueDate)).toMatchObject({
      dueDate,
      terms: expectedTerms,
    });
  });

  test('leaves the payment terms of an estimate', () => {
    expect(changeDueDate(ESTIMATE, '2027-05-09').terms).toBe('Net 14');
  });
});

describe('alignDueDateWithTerms', () => {
  test.each([
    ['net 30', '2027-04-09'],
    ['Due on receipt', '2027-03-10'],
    ['Cash only', '2027-03-24'],
    ['Net 99999999999', '2027-03-24'],
  ])('terms "%s" give due date %s', (terms, expectedDueDate) => {
    expect(alignDueDateWithTerms({ ...INVOICE, terms }).dueDate).toBe(expectedDueDate);
  });

  test('leaves the validity of an estimate', () => {
    expect(alignDueDateWithTerms({ ...ESTIMATE, terms: 'Net 30' }).dueDate).toBe('2027-03-24');
  });
});

test('changeType makes an invoice due by its terms, not by the validity of the estimate', () => {
  expect(changeType({ ...ESTIMATE, dueDate: '2027-06-08' }, 'invoice').dueDate).toBe('2027-03-24');
});

test.each([
  ['', 'Net 30'],
  ['Net 14. Cash only', 'Net 30. Cash only'],
  ['Cash only', 'Net 30\nCash only'],
])('setTermsDueDays turns %j into %j', (terms, expectedTerms) => {
  expect(setTermsDueDays(terms, 30)).toBe(expectedTerms);
});
