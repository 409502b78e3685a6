import palettes from '@/theme/colors.json';

type Token = keyof typeof palettes.light;

function computeLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast ratio of WCAG 2.2. */
function computeContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function buildPairs(foregrounds: Token[], backgrounds: Token[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const TEXT_PAIRS = [
  ...buildPairs(
    ['text', 'text-muted', 'primary'],
    [
      'background',
      'surface',
      'surface-muted',
      'info-surface',
      'success-surface',
      'warning-surface',
      'danger-surface',
    ],
  ),
  ...buildPairs(['info'], ['background', 'surface', 'info-surface']),
  ...buildPairs(['success'], ['background', 'surface', 'success-surface']),
  ...buildPairs(['warning'], ['background', 'surface', 'warning-surface']),
  ...buildPairs(['danger'], ['background', 'surface', 'danger-surface']),
  ...buildPairs(['on-hero', 'on-hero-muted', 'accent'], ['hero', 'hero-border']),
  ...buildPairs(['background', 'primary-inverse'], ['text']),
  ...buildPairs(['placeholder'], ['surface']),
  ...buildPairs(['on-primary'], ['primary']),
  ...buildPairs(['on-accent'], ['accent']),
  ...buildPairs(['on-danger'], ['danger']),
];

const CONTROL_PAIRS = buildPairs(['border-strong'], ['background', 'surface']);

describe.each(['light', 'dark'] as const)('%s palette', (scheme) => {
  const palette = palettes[scheme];

  test.each(TEXT_PAIRS)('$foreground text on $background has 4.5:1 contrast', (pair) => {
    const ratio = computeContrastRatio(palette[pair.foreground], palette[pair.background]);

    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });

  test.each(CONTROL_PAIRS)('a $foreground outline on $background has 3:1 contrast', (pair) => {
    const ratio = computeContrastRatio(palette[pair.foreground], palette[pair.background]);

    expect(ratio).toBeGreaterThanOrEqual(3);
  });
});
