import type { Document } from '@/domain/document';
import {
  MAX_ADDRESS_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_LINE_COUNT,
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from '@/domain/limits';

import { buildDocument, buildLine } from './builders';

/** Fills every free-text field to its limit with `character`. */
export function buildLargestDocument(character: string): Document {
  const shortText = character.repeat(MAX_SHORT_TEXT_LENGTH);
  const longText = character.repeat(MAX_LONG_TEXT_LENGTH);
  const contact = {
    name: shortText,
    email: `${shortText.slice(4)}@a.b`,
    phone: shortText,
    address: character.repeat(MAX_ADDRESS_LENGTH),
  };
  return buildDocument({
    number: shortText,
    terms: longText,
    notes: longText,
    clientSnapshot: contact,
    businessSnapshot: { ...contact, taxId: shortText, paymentInstructions: longText },
    lines: Array.from({ length: MAX_LINE_COUNT }, () =>
      buildLine({ description: character.repeat(MAX_DESCRIPTION_LENGTH), unit: shortText }),
    ),
  });
}
