import sanitizeFileName from 'sanitize-filename';

import type { Document } from '@/domain/document';
import { DOCUMENT_TYPE_LABELS } from '@/domain/documentStatus';

/** At 4 UTF-8 bytes a character, the name and its extension fit the usual 255-byte limit. */
const MAX_FILE_NAME_CHARACTERS = 62;

export function formatDocumentTitle({ type, number, clientSnapshot }: Document): string {
  return `${DOCUMENT_TYPE_LABELS[type]} ${number} ${clientSnapshot?.name ?? ''}`.trim();
}

export function formatPdfFileName(document: Document): string {
  const safeTitle = sanitizeFileName(formatDocumentTitle(document), { replacement: ' ' });
  const characters = [...safeTitle.replace(/\s+/g, ' ')].slice(0, MAX_FILE_NAME_CHARACTERS);
  return `${characters.join('').trim()}.pdf`;
}
