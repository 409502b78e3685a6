import isEqual from 'lodash/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Document, DocumentInput } from '@/domain/document';
import { createEditInput } from '@/domain/documentInput';
import { isReadOnly } from '@/domain/documentStatus';
import type { LineInput } from '@/domain/lineItem';
import { computeDocumentTotals, type DocumentTotals } from '@/domain/totals';
import type { EditorSource } from '@/domain/unsavedDraft';

export type EditorSheetName =
  | 'client'
  | 'number'
  | 'issueDate'
  | 'dueDate'
  | 'terms'
  | 'discount'
  | 'tax'
  | 'amountPaid'
  | 'notes'
  | 'dictate'
  | 'applyPreset'
  | 'saveAsPreset'
  | 'status'
  | 'menu'
  | 'delete'
  | 'saveSeparately';

interface EditorContent {
  input: DocumentInput;
  /** Null until the first save. */
  savedDocument: Document | null;
  /** `savedDocument` in the shape of `input`. */
  savedInput: DocumentInput | null;
}

interface DerivedState {
  totals: DocumentTotals;
  isDirty: boolean;
  isReadOnly: boolean;
}

export interface EditorActions {
  updateInput: (
    changes: Partial<DocumentInput> | ((input: DocumentInput) => Partial<DocumentInput>),
  ) => void;
  /**
   * Records the stored version. It replaces `input` unless that has unsaved edits; the edits in
   * `submittedInput` count as saved.
   */
  setSavedDocument: (document: Document, submittedInput?: DocumentInput) => void;
  openSheet: (name: EditorSheetName) => void;
  closeSheet: () => void;
  setOpenLine: (line: LineInput | null) => void;
  setDictatedInput: (input: DocumentInput | null) => void;
}

export interface EditorState extends EditorContent, DerivedState {
  openSheetName: EditorSheetName | null;
  openLine: LineInput | null;
  /** `input` with the text of the Dictate sheet applied, until that text is added or discarded. */
  dictatedInput: DocumentInput | null;
  actions: EditorActions;
}

export type EditorStore = StoreApi<EditorState>;

function deriveState({
  input,
  savedDocument,
  savedInput,
}: EditorContent): EditorContent & DerivedState {
  const isDirty = !isEqual(input, savedInput);
  return {
    input,
    savedDocument,
    savedInput,
    totals: computeDocumentTotals(input),
    isDirty,
    // Edits that predate the conversion stay editable, so they can be saved as a separate estimate.
    isReadOnly: !isDirty && savedDocument !== null && isReadOnly(savedDocument),
  };
}

function createContent({ draftInput, savedDocument }: EditorSource): EditorContent {
  if (savedDocument === null) return { input: draftInput, savedDocument, savedInput: null };
  const savedInput = createEditInput(savedDocument);
  return { input: draftInput ?? savedInput, savedDocument, savedInput };
}

export function selectTitle({ input, savedDocument }: EditorState): string {
  return savedDocument?.number ?? `New ${input.type}`;
}

/** Returns the content of the unsaved draft, or null if everything is saved. */
export function selectDraftInput({
  dictatedInput,
  input,
  isDirty,
}: EditorState): DocumentInput | null {
  return dictatedInput ?? (isDirty ? input : null);
}

/** Whether this is a new, empty document in which nothing has been entered. */
export function selectIsBlank(
  { input, savedDocument }: EditorState,
  initialInput: DocumentInput,
): boolean {
  return (
    savedDocument === null &&
    input === initialInput &&
    input.lines.length === 0 &&
    input.sourceText === null
  );
}

export function createEditorStore(source: EditorSource): EditorStore {
  return createStore<EditorState>((set) => ({
    ...deriveState(createContent(source)),
    openSheetName: null,
    openLine: null,
    dictatedInput: null,
    actions: {
      updateInput: (changes) =>
        set((state) => {
          const fields = typeof changes === 'function' ? changes(state.input) : changes;
          return deriveState({ ...state, input: { ...state.input, ...fields } });
        }),
      setSavedDocument: (savedDocument, submittedInput) =>
        set((state) => {
          if (!submittedInput && isEqual(savedDocument, state.savedDocument)) return state;
          const hasUnsavedEdits = state.isDirty && state.input !== submittedInput;
          const draftInput = hasUnsavedEdits ? state.input : null;
          return deriveState(createContent({ draftInput, savedDocument }));
        }),
      openSheet: (openSheetName) => set({ openSheetName }),
      closeSheet: () => set({ openSheetName: null }),
      setOpenLine: (openLine) => set({ openLine }),
      setDictatedInput: (dictatedInput) => set({ dictatedInput }),
    },
  }));
}
