import { getAccentTint, getLegibleAccentColor } from '@/domain/branding';
import { PAGE_MARGIN_PT } from '@/domain/region';

import type { Markup } from './html';

const TEXT_COLOR = '#1c1c1c';

// Rows are blocks and widths are percentages: WebKit splits table rows and rescales px in print.
// These system fonts have tabular digits by default. `tabular-nums` would substitute glyphs that
// PDF readers cannot copy or search as text.
const LAYOUT_STYLES = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body {
  background: #fff; color: ${TEXT_COLOR}; overflow-wrap: anywhere;
  font: 13px/1.45 "Helvetica Neue", Roboto, Arial, sans-serif;
}
@media screen { body { padding: ${PAGE_MARGIN_PT}pt; } }

.user-text { white-space: pre-wrap; unicode-bidi: plaintext; text-align: left; }
.strong { font-weight: 600; }
.muted { color: #5c5c5c; font-size: 12px; }
.label { color: #5c5c5c; font-size: 10px; font-weight: 600; letter-spacing: 0.05em; text-transform: uppercase; margin-bottom: 5px; break-after: avoid; }

header { display: flex; align-items: flex-start; }
.logo { flex: none; max-width: 26%; max-height: 72px; margin-right: 16px; }
.business { flex: 1; min-width: 0; }
.business-name { font-size: 18px; font-weight: 600; line-height: 1.25; margin-bottom: 2px; }
.title { max-width: 36%; margin-left: 24px; }
.title, .title .user-text { text-align: right; }
h1 { color: var(--accent); font-size: 36px; line-height: 1.1; letter-spacing: -0.02em; white-space: nowrap; }

.summary { display: flex; align-items: flex-start; margin: 40px 0 36px; }
.recipient { flex: 1; min-width: 0; padding-top: 13px; }
.date { flex: none; margin-left: 30px; padding-top: 13px; }
.highlight { flex: none; margin-left: 30px; padding: 13px 18px; border-radius: 12px; background: var(--tint); text-align: right; }
.highlight-value { color: var(--accent); font-size: 24px; font-weight: 700; line-height: 1.25; letter-spacing: -0.01em; }

.line { display: flex; padding: 9px 0; border-bottom: 1px solid #e6e6e6; }
.line-heading { padding: 0 0 6px; border-bottom: 2px solid var(--accent); break-after: avoid; }
.unbroken { break-inside: avoid; }
.description { flex: 1; min-width: 0; }
.quantity, .rate, .amount { flex: none; padding-left: 12px; text-align: right; }
.quantity { width: 14%; }
.rate, .amount { min-width: 17%; white-space: nowrap; }

.totals { width: 44%; margin: 16px 0 0 auto; }
.totals-row { display: flex; justify-content: space-between; padding: 4px 0; }
.final-row { margin-top: 7px; padding-top: 9px; border-top: 2px solid var(--accent); font-size: 17px; font-weight: 600; }

footer { display: flex; flex-wrap: wrap; margin-top: 28px; }
.remark { width: 33.3%; padding: 18px 24px 0 0; }
.wide-remark { width: 100%; padding-right: 0; }
`;

/** Without `accentColor`, the document prints in near-black. */
export function renderDocumentStyles(accentColor = TEXT_COLOR): Markup {
  const colors = `--accent: ${getLegibleAccentColor(accentColor)}; --tint: ${getAccentTint(accentColor)}`;
  return { source: `<style>:root { ${colors} } ${LAYOUT_STYLES}</style>` };
}
