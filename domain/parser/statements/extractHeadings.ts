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
import { type Heading, HEADINGS, NAME_JOINERS } from '@/domain/parser/vocabulary/clients';

import { findLikelyNameEnd, findPossibleNameEnd } from './findNameEnd';
import { type Clients, findSavedClient } from './savedClients';
import { createStatementSpan } from './statementSpan';

interface ClientMatch {
  fields: DocumentFields;
  end: number;
}

function formatName(name: string): string {
  if (name !== name.toLowerCase()) return upperFirst(name);
  return name.replace(/[^ -]+/g, (word) => (NAME_JOINERS.has(word) ? word : upperFirst(word)));
}

function readClient(
  tokens: Tokens,
  index: number,
  likelihood: Heading['name'],
  clients: Clients,
): ClientMatch | undefined {
  const start = getKey(tokens, index) === 'the' ? index + 1 : index;
  const findEnd = likelihood === 'likely' ? findLikelyNameEnd : findPossibleNameEnd;
  const end = findEnd(tokens, start, clients);
  const name = joinTokens(tokens.slice(index, end));
  if (end === start || name.length > MAX_SHORT_TEXT_LENGTH) return undefined;
  const client = findSavedClient(name, clients);
  const fields = client
    ? { clientName: client.name, clientId: client.id }
    : { clientName: formatName(name) };
  return { fields, end };
}

/** Reads a name that opens the text without a cue, unless it has a price like an item. */
function readOpeningName(tokens: Tokens, clients: Clients): Span | undefined {
  const client = readClient(tokens, 0, 'possible', clients);
  if (!client) return undefined;
  const next = tokens[skipWhile(tokens, client.end, ({ key }) => key === ',', 1)];
  if (isAmount(next) && !client.fields.clientId) return undefined;
  return createStatementSpan(client.end, { fields: client.fields });
}

function mergeHeadings(
  words: Tokens,
  clients: Clients,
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
    const client = hasClient ? undefined : readClient(tokens, match.end, name, clients);
    if (!client && !type) return undefined;
    hasClient ||= client !== undefined;
    const fields = { ...client?.fields, ...(type && { type }) };
    return createStatementSpan(client?.end ?? match.end, { fields });
  });
}

/** Merges the phrases that name the document type or the client into statements. */
export function extractHeadings(words: Tokens, clients: Clients): Token[] {
  // A client after "invoice" wins over an earlier name after a mere "for".
  const explicit = mergeHeadings(words, clients, ({ type, name }) => !!type || name === 'likely');
  const tokens = mergeHeadings(explicit, clients, () => true);
  if (tokens.some((token) => token.type === 'statement' && token.fields?.clientName)) return tokens;
  return mergeSpans(tokens, (_, index) =>
    index === 0 ? readOpeningName(tokens, clients) : undefined,
  );
}
