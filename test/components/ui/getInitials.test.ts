import { getInitials } from '@/components/ui/getInitials';

test.each([
  ['Maple Street Cafe', 'MS'],
  ['  dana  ', 'D'],
  ['Smith & Sons', 'SS'],
  ['"Big" Al', 'BA'],
  ['e\u0301lodie Roux', 'ÉR'],
  ['🔧 24 Hour Repair', '2H'],
  ['山田 太郎', '山太'],
  ['', ''],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
