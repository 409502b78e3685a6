import upperFirst from 'lodash/upperFirst';

import { MAX_SHORT_TEXT_LENGTH } from '@/domain/limits';
import { matchPhrase } from '@/domain/parser/phrase';
import {
  type DocumentFields,
  getKey,
  isAmount,
  joinTokens,
  mergeSpans,
  skipWhile,
  type Span,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import type { ParserContext } from '@/domain/parser/types';
import { type Heading, HEADINGS, NAME_JOINERS } from '@/domain/parser/vocabulary/clients';

import { findLikelyNameEnd, findPossibleNameEnd, type NameContext } from './findNameEnd';
import { findSavedClient } from './savedClients';
import { createStatementSpan } from './statementSpan';

interface ClientMatch {
  fields: DocumentFields;
  end: number;
}

/** Capitalizes a name that was written all in one case. */
function formatName(name: string): string {
  const isAcronym = /^[A-Z]{2,4}$/.test(name);
  if (isAcronym || (name !== name.toLowerCase() && name !== name.toUpperCase())) return name;
  return name
    .toLowerCase()
    .replace(/[^ -]+/g, (word) => (NAME_JOINERS.has(word) ? word : upperFirst(word)));
}

function readClient(
  tokens: Tokens,
  index: number,
  likelihood: Heading['name'],
  context: NameContext,
): ClientMatch | undefined {
  const start = getKey(tokens, index) === 'the' ? index + 1 : index;
  const findEnd = likelihood === 'likely' ? findLikelyNameEnd : findPossibleNameEnd;
  const end = findEnd(tokens, start, context);
  const name = joinTokens(tokens.slice(index, end));
  if (end === start || name.length > MAX_SHORT_TEXT_LENGTH) return undefined;
  const client = findSavedClient(name, context.clients);
  const fields = client
    ? { clientName: client.name, clientId: client.id }
    : { clientName: upperFirst(formatName(name)) };
  return { fields, end };
}

/** Reads a name that opens the text without a cue, unless it has a price like an item. */
function readOpeningName(tokens: Tokens, context: NameContext): Span | undefined {
  const client = readClient(tokens, 0, 'possible', context);
  if (!client) return undefined;
  const next = tokens[skipWhile(tokens, client.end, ({ key }) => key === ',', 1)];
  if (isAmount(next) && !client.fields.clientId) return undefined;
  return createStatementSpan(client.end, { fields: client.fields });
}

function mergeHeadings(
  words: Tokens,
  context: NameContext,
  isAccepted: (heading: Heading) => boolean,
): Token[] {
  let hasClient = words.some((token) => token.type === 'statement' && token.fields?.clientName);
  let ignoredEnd = 0;
  return mergeSpans(words, (tokens, index) => {
    const match = index < ignoredEnd ? undefined : matchPhrase(HEADINGS, tokens, index);
    if (!match) return undefined;
    const { type, name } = match.value;
    if (!name) ignoredEnd = match.end;
    if (!name || !isAccepted(match.value)) return undefined;
    const client = hasClient ? undefined : readClient(tokens, match.end, name, context);
    if (!client && !type) return undefined;
    hasClient ||= client !== undefined;
    const fields = { ...client?.fields, ...(type && { type }) };
    return createStatementSpan(client?.end ?? match.end, { fields });
  });
}

/** Merges the phrases that name the document type or the client into statements. */
export function extractHeadings(words: Tokens, clients: ParserContext['clients']): Token[] {
  const hasMixedCase = words.some(({ type, text }) => type === 'word' && /^[a-z]/.test(text));
  const context = { clients, hasMixedCase };
  // A client after "invoice" wins over an earlier name after a mere "for".
  const explicit = mergeHeadings(words, context, ({ type, name }) => !!type || name === 'likely');
  const tokens = mergeHeadings(explicit, context, () => true);
  if (tokens.some((token) => token.type === 'statement' && token.fields?.clientName)) return tokens;
  return mergeSpans(tokens, (_, index) =>
    index === 0 ? readOpeningName(tokens, context) : undefined,
  );
}
