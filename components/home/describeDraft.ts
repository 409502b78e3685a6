import truncate from 'lodash/truncate';

import type { DraftContent } from '@/domain/unsavedDraft';

const EXCERPT_LENGTH = 120;

interface DraftDescription {
  title: string;
  excerpt: string;
}

function formatExcerpt(texts: string[]): string {
  const excerpt = texts
    .map((text) => text.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .join(', ');
  return truncate(excerpt, { length: EXCERPT_LENGTH, omission: '…' }) || 'No lines yet';
}

/** Returns the words by which a user recognizes an unsaved draft. */
export function describeDraft(content: DraftContent): DraftDescription {
  if (content.stage === 'capture') {
    return { title: `Unsaved ${content.type}`, excerpt: formatExcerpt([content.text]) };
  }
  const { type, number, lines } = content.input;
  return {
    title: number ? `Changes to ${number}` : `Unsaved ${type}`,
    excerpt: formatExcerpt(lines.map((line) => line.description)),
  };
}
