import { appendText } from './appendText';
import type { DocumentInput } from './document';
import { alignDueDateWithTerms, getDueDays } from './documentEdits';
import { createLineInput, type LineInput } from './lineItem';
import { alignTermsWithDueDays, isNetTermsOnly, parseTermsDueDays } from './paymentTerms';
import type { PresetInput } from './preset';

/** There is no exchange rate, so a price in another currency is cleared and its line flagged. */
function createPresetLines(preset: PresetInput, currency: string): LineInput[] {
  return preset.lines.map((line) =>
    createLineInput(
      preset.currency === currency
        ? line
        : { ...line, rateMinor: 0, needsReview: true, reviewReason: 'presetCurrency' },
    ),
  );
}

/** The preset's terms replace the default ones. Terms that the user chose keep their due date. */
function applyPresetTerms(
  input: DocumentInput,
  terms: string,
  defaultTerms: string,
): DocumentInput {
  if (terms === '') return input;
  if (input.terms === '' || input.terms === defaultTerms) {
    return alignDueDateWithTerms({ ...input, terms });
  }
  const dueDays = input.type === 'invoice' ? getDueDays(input) : parseTermsDueDays(input.terms);
  const addedTerms = dueDays === null ? terms : alignTermsWithDueDays(terms, dueDays);
  const isPeriodRepeated = isNetTermsOnly(input.terms) && parseTermsDueDays(addedTerms) !== null;
  return { ...input, terms: isPeriodRepeated ? addedTerms : appendText(input.terms, addedTerms) };
}

export function applyPreset(
  input: DocumentInput,
  preset: PresetInput,
  defaultTerms: string,
): DocumentInput {
  return {
    ...applyPresetTerms(input, preset.terms, defaultTerms),
    lines: [...input.lines, ...createPresetLines(preset, input.currency)],
    notes: appendText(input.notes, preset.notes),
  };
}
