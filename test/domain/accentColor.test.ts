import { ACCENT_SWATCHES, accentColorInputSchema, isDarkenedInPrint } from '@/domain/accentColor';

test.each([
  ['#E4572E', '#E4572E'],
  [' e4572e ', '#E4572E'],
  ['#0af', '#00AAFF'],
  ['rgb(228, 87, 46)', '#E4572E'],
])('reads "%s" as %s', (text, expectedColor) => {
  expect(accentColorInputSchema.parse(text)).toBe(expectedColor);
});

test.each(['', '#E457F', 'E45F', '#E4572E80', 'reddish', '#fff;color:red'])(
  'rejects "%s"',
  (text) => {
    expect(accentColorInputSchema.safeParse(text).error?.issues).toMatchObject([
      { message: 'Enter a color like #0D3B66' },
    ]);
  },
);

test.each(ACCENT_SWATCHES)('the $name swatch prints unchanged', ({ color }) => {
  expect(isDarkenedInPrint(color)).toBe(false);
});

test('a pale color is darkened in print', () => {
  expect(isDarkenedInPrint('#FFE066')).toBe(true);
});
