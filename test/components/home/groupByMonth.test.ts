import { groupByMonth } from '@/components/home/groupByMonth';
import { buildDocument } from '@/test/support/builders';

function groupIssueDates(issueDates: string[]) {
  return groupByMonth(
    issueDates.map((issueDate) => ({ ...buildDocument({ issueDate }), clientName: null })),
  );
}

test('marks the first and the last document of each month', () => {
  expect(groupIssueDates(['2027-03-10', '2027-03-01', '2027-02-28'])).toMatchObject([
    { kind: 'month', key: '2027-03' },
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { kind: 'month', key: '2027-02' },
    { isFirst: true, isLast: true },
  ]);
});

test('the same month of two years has two headers', () => {
  const headers = groupIssueDates(['2027-03-10', '2026-03-10']).filter(
    ({ kind }) => kind === 'month',
  );

  expect(headers.map(({ key }) => key)).toEqual(['2027-03', '2026-03']);
});
