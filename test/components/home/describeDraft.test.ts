import { describeDraft } from '@/components/home/describeDraft';
import type { DocumentInput } from '@/domain/document';
import { buildDocumentInput, buildLine } from '@/test/support/builders';

function describeEditorDraft(overrides: Partial<DocumentInput>) {
  return describeDraft({ stage: 'editor', input: buildDocumentInput(overrides) });
}

function describeCaptureDraft(text: string) {
  return describeDraft({ stage: 'capture', type: 'estimate', clientId: null, text });
}

test('a capture draft shows its text on one line', () => {
  expect(describeCaptureDraft(' Paint fence\n$400 ')).toEqual({
    title: 'Unsaved estimate',
    excerpt: 'Paint fence $400',
  });
});

test('long text is truncated to 120 characters', () => {
  expect(describeCaptureDraft('paint '.repeat(1000)).excerpt).toHaveLength(120);
});

test('an editor draft lists the descriptions that are not blank', () => {
  const lines = ['Labor', ' ', 'Parts'].map((description) => buildLine({ description }));

  expect(describeEditorDraft({ lines }).excerpt).toBe('Labor, Parts');
});

test('an editor draft with no lines says so', () => {
  expect(describeEditorDraft({ lines: [] }).excerpt).toBe('No lines yet');
});

test('a draft of a numbered document is titled with the number', () => {
  expect(describeEditorDraft({ number: 'INV-0042' }).title).toBe('Changes to INV-0042');
});
