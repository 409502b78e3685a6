import times from 'lodash/times';

import { MAX_AMOUNT_MINOR, MAX_LINE_COUNT } from '@/domain/limits';
import { createEditorStore } from '@/store/editorStore';
import { findInputError } from '@/store/editorValidation';
import { buildDocument, buildDocumentInput, buildLine } from '@/test/support/builders';

const DOCUMENT = buildDocument();

function openSavedDocument() {
  const { getState } = createEditorStore({ draftInput: null, savedDocument: DOCUMENT });
  return { getState, ...getState().actions };
}

describe('createEditorStore', () => {
  test('reverting an edit leaves nothing to save', () => {
    const { getState, updateInput } = openSavedDocument();

    updateInput({ notes: 'Thank you' });
    updateInput({ notes: '' });

    expect(getState().isDirty).toBe(false);
  });

  test('an unedited input follows the stored document', () => {
    const { getState, setSavedDocument } = openSavedDocument();

    setSavedDocument({ ...DOCUMENT, notes: 'From sync' });

    expect(getState()).toMatchObject({ input: { notes: 'From sync' }, isDirty: false });
  });

  test('unsaved edits survive a change to the stored document', () => {
    const { getState, updateInput, setSavedDocument } = openSavedDocument();
    updateInput({ notes: 'Typed' });

    setSavedDocument({ ...DOCUMENT, status: 'sent' });

    expect(getState()).toMatchObject({ input: { notes: 'Typed' }, isDirty: true });
  });

  test('an edit made during a save stays unsaved', () => {
    const { getState, updateInput, setSavedDocument } = openSavedDocument();
    updateInput({ notes: 'Thank' });
    const submittedInput = getState().input;
    updateInput({ notes: 'Thank you' });

    setSavedDocument({ ...DOCUMENT, notes: 'Thank' }, submittedInput);

    expect(getState()).toMatchObject({ input: { notes: 'Thank you' }, isDirty: true });
  });
});

describe('findInputError', () => {
  test('returns null for a valid input', () => {
    expect(findInputError(buildDocumentInput())).toBeNull();
  });

  test.each([
    [{ amountPaidMinor: 10_001 }, 'amountPaid'],
    [{ dueDate: '2020-01-01' }, 'dueDate'],
    [{ taxRate: 101 }, 'tax'],
    [{ discountType: 'percent', discountValue: 101 } as const, 'discount'],
  ])('%j is fixed in the %s sheet', (overrides, expectedSheetName) => {
    expect(findInputError(buildDocumentInput(overrides))?.sheetName).toBe(expectedSheetName);
  });

  test('names an invalid line', () => {
    const lines = [buildLine(), buildLine({ quantity: 0 })];

    expect(findInputError(buildDocumentInput({ lines }))?.line).toBe(lines[1]);
  });

  test('names the largest line when the total is too large', () => {
    const lines = [buildLine({ rateMinor: MAX_AMOUNT_MINOR }), buildLine()];

    expect(findInputError(buildDocumentInput({ lines }))?.line).toBe(lines[0]);
  });

  test('names the last line when there are too many', () => {
    const lines = times(MAX_LINE_COUNT + 1, () => buildLine());

    expect(findInputError(buildDocumentInput({ lines }))?.line).toBe(lines.at(-1));
  });
});
