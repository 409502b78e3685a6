import get from 'lodash/get';
import { z } from 'zod';

import { getNumberKey } from '../documentNumber';
import { shortTextSchema } from '../fieldSchemas';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  type ExportFile,
  exportFileSchema,
  exportHeaderSchema,
  REPLACEMENT_CHARACTER,
} from './exportFile';
import type { ImportRejection } from './importResult';

type ParseResult = { file: ExportFile } | { rejection: ImportRejection };

function findDuplicate<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item | undefined {
  const seenKeys = new Set<string>();
  for (const item of items) {
    const key = getKey(item);
    if (seenKeys.has(key)) return item;
    seenKeys.add(key);
  }
  return undefined;
}

function checkUniqueness({ clients, presets, documents }: ExportFile): ImportRejection | null {
  const record = findDuplicate([...clients, ...presets, ...documents], ({ id }) => id);
  if (record) {
    return { cause: 'duplicateId', recordLabel: 'name' in record ? record.name : record.number };
  }
  const document = findDuplicate(
    documents,
    ({ type, number }) => `${type} ${getNumberKey(number)}`,
  );
  return document
    ? { cause: 'duplicateNumber', type: document.type, number: document.number }
    : null;
}

function checkText(text: string): ImportRejection | null {
  if (text === '') return { cause: 'empty' };
  // UTF-16 that is decoded as UTF-8 has a NUL beside every ASCII character.
  const isUtf16 = text.includes([...EXPORT_FORMAT].join('\0'));
  if (!isUtf16 && !text.includes(EXPORT_FORMAT)) return { cause: 'foreign' };
  return isUtf16 || text.includes(REPLACEMENT_CHARACTER) ? { cause: 'wrongEncoding' } : null;
}

function createValueRejection(content: unknown, error: z.ZodError): ImportRejection {
  const path = error.issues[0]?.path ?? [];
  const recordPath = path.slice(0, 2);
  const label = get(content, [...recordPath, 'number']) ?? get(content, [...recordPath, 'name']);
  return {
    cause: 'invalidValue',
    fieldPath: z.core.toDotPath(path),
    recordLabel: shortTextSchema.safeParse(label).data || null,
  };
}

function validateContent(content: unknown): ParseResult {
  const { data: header } = exportHeaderSchema.safeParse(content);
  if (!header) return { rejection: { cause: 'foreign' } };
  if (header.version > EXPORT_VERSION) return { rejection: { cause: 'newerVersion' } };

  const { data: file, error } = exportFileSchema.safeParse(content);
  if (error) return { rejection: createValueRejection(content, error) };
  const rejection = checkUniqueness(file);
  return rejection ? { rejection } : { file };
}

export function parseExportFile(fileText: string): ParseResult {
  // `trim` also removes the byte order mark that Windows editors add.
  const text = fileText.trim();
  const rejection = checkText(text);
  if (rejection) return { rejection };

  let content: unknown;
  try {
    content = JSON.parse(text);
  } catch {
    return { rejection: { cause: 'invalidJson' } };
  }
  return validateContent(content);
}
