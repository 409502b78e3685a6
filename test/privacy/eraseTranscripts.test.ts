import times from 'lodash/times';

import { deleteDocument } from '@/db/documents/documentLifecycle';
import { putDocuments } from '@/db/documents/documentRows';
import { countTranscripts } from '@/db/privacy/transcripts';
import { getUnsavedDraft, putUnsavedDraft } from '@/db/unsavedDrafts';
import { createEditInput } from '@/domain/documentInput';
import type { DraftContent } from '@/domain/unsavedDraft';
import { eraseTranscripts } from '@/privacy/eraseTranscripts';
import { buildDocument, buildDocumentInput, buildLine, NOW } from '@/test/support/builders';
import { readDocument, seedDocument } from '@/test/support/testDatabase';

import { findFilesContaining } from './support/deviceFiles';
import { createInstallation, joinSyncAccount, readOutbox } from './support/installation';

const MARKER = 'transcriptmarker';
const TRANSCRIPT_FIELDS = { sourceText: MARKER, lines: [buildLine({ sourceText: MARKER })] };

let phone: Awaited<ReturnType<typeof createInstallation>>;

beforeEach(async () => {
  phone = await createInstallation();
});

function seedDraft(documentId: string, content: DraftContent) {
  return phone.database.write((session) => putUnsavedDraft(session, { documentId, content }, NOW));
}

async function readDraftContent(documentId: string) {
  return (await phone.database.read((session) => getUnsavedDraft(session, documentId)))?.content;
}

function omitTranscript<Content extends { lines: object[] }>(content: Content) {
  const lines = content.lines.map((line) => ({ ...line, sourceText: null }));
  return { ...content, lines, sourceText: null };
}

describe('eraseTranscripts', () => {
  it('changes nothing of a document but its transcript', async () => {
    const document = await seedDocument(phone.database, TRANSCRIPT_FIELDS);

    await eraseTranscripts(phone.database);

    expect(await readDocument(phone.database, document.id)).toEqual(omitTranscript(document));
  });

  it('changes nothing of an unsaved editor draft but its transcript', async () => {
    const input = buildDocumentInput(TRANSCRIPT_FIELDS);
    await seedDraft(input.id, { stage: 'editor', input });

    await eraseTranscripts(phone.database);

    expect(await readDraftContent(input.id)).toEqual({
      stage: 'editor',
      input: omitTranscript(input),
    });
  });

  it('keeps job text that has not been made into a draft', async () => {
    const content = {
      stage: 'capture',
      type: 'invoice',
      clientId: null,
      text: 'Fix gate',
    } as const;
    await seedDraft('capture-id', content);

    await eraseTranscripts(phone.database);

    expect(await readDraftContent('capture-id')).toEqual(content);
  });

  it('enqueues nothing for sync', async () => {
    await seedDocument(phone.database, TRANSCRIPT_FIELDS);
    await joinSyncAccount(phone.database);

    await eraseTranscripts(phone.database);

    expect(await readOutbox(phone.database)).toEqual([]);
  });

  it('leaves no byte of the transcript of a deleted document', async () => {
    const { id } = await seedDocument(phone.database, TRANSCRIPT_FIELDS);
    await phone.database.write((session) => deleteDocument(session, id, NOW));
    expect(findFilesContaining(phone, MARKER)).not.toEqual([]);

    await eraseTranscripts(phone.database);

    expect(findFilesContaining(phone, MARKER)).toEqual([]);
  });

  it('leaves no byte of transcripts that edits have moved between pages', async () => {
    // With these row sizes, `secure_delete` and a checkpoint alone leave markers in the file.
    const documents = times(300, (index) =>
      buildDocument({ sourceText: MARKER.repeat(1 + (index % 9)) }),
    );
    for (const lengthFactor of [97, 194, 291, 388]) {
      const editedDocuments = documents.map((document, index) => ({
        ...document,
        notes: 'n'.repeat((index * index * lengthFactor) % 1009),
      }));
      await phone.database.write((session) => putDocuments(session, editedDocuments));
    }

    await eraseTranscripts(phone.database);

    expect(findFilesContaining(phone, MARKER)).toEqual([]);
  });
});

describe('countTranscripts', () => {
  it('counts a document once with its lines and its unsaved changes', async () => {
    const document = await seedDocument(phone.database, TRANSCRIPT_FIELDS);
    await seedDraft(document.id, { stage: 'editor', input: createEditInput(document) });

    expect(await phone.database.read(countTranscripts)).toBe(1);
  });

  it('counts a document whose only transcript is on a line', async () => {
    await seedDocument(phone.database, { lines: TRANSCRIPT_FIELDS.lines });
    await seedDocument(phone.database);

    expect(await phone.database.read(countTranscripts)).toBe(1);
  });
});
