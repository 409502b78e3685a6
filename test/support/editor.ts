import { screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { isLiveDocument, selectDocuments } from '@/db/documents/documentRows';
import { putUnsavedDraft } from '@/db/unsavedDrafts';
import type { DocumentInput } from '@/domain/document';
import { FREE_INVOICES_PER_MONTH } from '@/domain/quota';

import { buildDocumentInput } from './builders';
import { navigateTo, renderApp, type RenderedApp } from './renderApp';
import { seedDocument } from './testDatabase';

type RenderOptions = Parameters<typeof renderApp>[0];

export async function openEditor(documentId: string) {
  await navigateTo(`/documents/${documentId}`);
  await screen.findByLabelText('Preview PDF');
}

/** Opens an unsaved document, as Make draft does. */
export async function openDraft({ database }: RenderedApp, overrides: Partial<DocumentInput> = {}) {
  const input = buildDocumentInput(overrides);
  const draft = { documentId: input.id, content: { stage: 'editor', input } } as const;
  await database.write((session) => putUnsavedDraft(session, draft, new Date()));
  await openEditor(input.id);
  return input;
}

export async function renderDraftEditor(
  overrides?: Partial<DocumentInput>,
  options?: RenderOptions,
) {
  const app = await renderApp(options);
  return { ...app, input: await openDraft(app, overrides) };
}

export async function renderSavedEditor(
  overrides?: Parameters<typeof seedDocument>[1],
  options?: RenderOptions,
) {
  const app = await renderApp(options);
  const document = await seedDocument(app.database, overrides, new Date());
  await openEditor(document.id);
  return { ...app, document };
}

export async function exhaustQuota(database: Database) {
  for (let index = 0; index < FREE_INVOICES_PER_MONTH; index += 1) {
    await seedDocument(database, {}, new Date());
  }
}

export function readAllDocuments(database: Database) {
  return database.read((session) => selectDocuments(session, isLiveDocument));
}
