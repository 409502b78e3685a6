import { colord } from 'colord';

import { getAccentTint, getLegibleAccentColor } from '@/domain/branding';
import { createClientSnapshot } from '@/domain/client';
import { formatPdfFileName } from '@/templates/documentTitle';
import { renderDocumentHtml } from '@/templates/renderDocumentHtml';
import { buildClient, buildDocument, buildLine } from '@/test/support/builders';

const BUSINESS_WITH_INSTRUCTIONS = {
  ...buildDocument().businessSnapshot,
  paymentInstructions: 'Pay by check',
};

function renderHtml(overrides, branding = null) {
  return renderDocumentHtml(buildDocument(overrides), {
    locale: 'en-US',
    paperSize: 'letter',
    branding,
  });
}

function renderBodyText(overrides) {
  const [, body] = renderHtml(overrides).split('<body>');
  return body.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

describe('renderDocumentHtml', () => {
  test('an estimate says "Estimate" and "Valid until"', () => {
    expect(renderBodyText({ type: 'estimate' })).toMatch(/Estimate .* Valid until Mar 24, 2027/);
  });

  test.each([
    ['paid', 'PAID'],
    ['void', 'VOID'],
  ])('a %s invoice is marked %s', (status, expectedMark) => {
    expect(renderBodyText({ status })).toContain(expectedMark);
  });

  test.each(['paid', 'void'])('a %s invoice asks for no payment', (status) => {
    const text = renderBodyText({
      status,
      amountPaidMinor: 500,
      businessSnapshot: BUSINESS_WITH_INSTRUCTIONS,
    });
    expect(text).not.toMatch(/Amount due|Balance due|How to pay/);
  });

  test('an unpaid invoice prints the payment instructions', () => {
    expect(renderBodyText({ businessSnapshot: BUSINESS_WITH_INSTRUCTIONS })).toContain(
      'How to pay Pay by check',
    );
  });

  test('an estimate omits the payment instructions', () => {
    expect(
      renderBodyText({ type: 'estimate', businessSnapshot: BUSINESS_WITH_INSTRUCTIONS }),
    ).not.toContain('How to pay');
  });

  test('100.00 at 8% tax with 50.00 paid prints a total of 108.00 and a balance of 58.00', () => {
    expect(renderBodyText({ taxRate: 8, amountPaidMinor: 5_000 })).toMatch(
      /Amount due \$58\.00 .* Total \$108\.00 Already paid −\$50\.00 Balance due \$58\.00/,
    );
  });

  test.each([
    [8, true],
    [0, false],
  ])('at a tax rate of %i, marking an untaxed line is %s', (taxRate, expected) => {
    const text = renderBodyText({ taxRate, lines: [buildLine({ taxable: false })] });
    expect(text.includes('No tax')).toBe(expected);
  });

  test('empty sections are omitted', () => {
    expect(renderBodyText({ terms: '', dueDate: null })).not.toMatch(
      /Bill to|Due |Discount|Tax|Already paid|How to pay|Terms|Notes/,
    );
  });

  test('markup in any field is escaped', () => {
    const markup = '</title><script>"&';
    const party = { name: markup, email: markup, phone: markup, address: markup };
    const html = renderHtml({
      number: markup,
      terms: markup,
      notes: markup,
      clientSnapshot: party,
      businessSnapshot: { ...party, taxId: markup, paymentInstructions: markup },
      lines: [buildLine({ description: markup, unit: markup })],
    });
    expect(html).not.toContain('<script>');
  });

  test('the transcript is never printed', () => {
    const sourceText = 'gate code 4471';
    expect(renderHtml({ sourceText, lines: [buildLine({ sourceText })] })).not.toContain(
      sourceText,
    );
  });

  test('branding adds the logo and the accent color', () => {
    const html = renderHtml(
      {},
      { accentColor: '#0D3B66', logoDataUri: 'data:image/png;base64,AAAA' },
    );
    expect(html).toMatch(/--accent: #0d3b66.*src="data:image\/png;base64,AAAA"/s);
  });
});

test.each(['#FFFFFF', '#FFFF00', '#E9C46A', '#A5DBF7'])(
  'the pale accent %s prints with a contrast of 4.5:1',
  (color) => {
    expect(
      colord(getLegibleAccentColor(color)).contrast(getAccentTint(color)),
    ).toBeGreaterThanOrEqual(4.5);
  },
);

describe('formatPdfFileName', () => {
  function formatFileName(number, name) {
    const clientSnapshot = name ? createClientSnapshot(buildClient({ name })) : null;
    return formatPdfFileName(buildDocument({ number, clientSnapshot }));
  }

  test.each([
    ['INV-0042', 'Maple Street Cafe', 'Invoice INV-0042 Maple Street Cafe.pdf'],
    ['INV-0042', null, 'Invoice INV-0042.pdf'],
    ['2027/14', 'A: "B" <C>?', 'Invoice 2027 14 A B C.pdf'],
    ['7', '山田工務店', 'Invoice 7 山田工務店.pdf'],
  ])('names %s for %s "%s"', (number, name, expectedFileName) => {
    expect(formatFileName(number, name)).toBe(expectedFileName);
  });

  test('a long multibyte name fits in 255 bytes', () => {
    expect(Buffer.byteLength(formatFileName('1', '🔧'.repeat(100)))).toBeLessThanOrEqual(255);
  });
});
