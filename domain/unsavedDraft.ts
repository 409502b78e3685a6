import type { Document, DocumentInput } from './document';
import type { DocumentType } from './documentStatus';

export interface CaptureDraft {
  stage: 'capture';
  type: DocumentType;
  clientId: string | null;
  text: string;
}

export interface EditorDraft {
  stage: 'editor';
  /** Not validated: unsaved work is kept even while it has errors. */
  input: DocumentInput;
}

export type DraftContent = CaptureDraft | EditorDraft;

/** Work in progress. It has no number, uses no quota and never leaves the phone. */
export interface UnsavedDraft {
  documentId: string;
  content: DraftContent;
  updatedAt: string;
}

/** What an editor opens: an unsaved draft, a saved document, or unsaved edits to one. */
export type EditorSource =
  | { draftInput: DocumentInput; savedDocument: null }
  | { draftInput: DocumentInput | null; savedDocument: Document };
