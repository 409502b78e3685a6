import upperFirst from 'lodash/upperFirst';

import { MAX_SHORT_TEXT_LENGTH } from '@/domain/limits';
import { matchPhrase } from '@/domain/parser/phrase';
import {
  type DocumentFields,
  isAmount,
  joinTokens,
  mergeSpans,
  skipKey,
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
  return name.replace(/\bo['’]|[^ -]+/g, (word) =>
    NAME_JOINERS.has(word) ? word : upperFirst(word),
  );
}

function readClient(
  tokens: Tokens,
  index: number,
  likelihood: Heading['name'],
  clients: Clients,
): ClientMatch | undefined {
  const start = skipKey(tokens, index, 'the');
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
  const next = tokens[skipKey(tokens, client.end, ',')];
  if (isAmount(next) && !client.fields.clientId) return undefined;
  return createStatementSpan(client.end, { fields: client.fields });
}

function namesClient(token: Token): boolean {
  return token.type === 'statement' && token.fields?.clientName !== undefined;
}

function isExplicit({ type, name }: Heading): boolean {
  return type !== undefined || name === 'likely';
}

/** Only the first name is the client. */
function mergeHeadings(
  words: Tokens,
  clients: Clients,
  isAccepted: (heading: Heading) => boolean,
): Token[] {
  let hasClient = words.some(namesClient);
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

/** Merges the phrases that name the document type or the client, from the clearest cue down. */
export function extractHeadings(words: Tokens, clients: Clients): Token[] {
  const explicit = mergeHeadings(words, clients, isExplicit);
  if (explicit.some(namesClient)) return explicit;
  const cued = mergeHeadings(explicit, clients, () => true);
  if (cued.some(namesClient)) return cued;
  return mergeSpans(cued, (_, index) => (index === 0 ? readOpeningName(cued, clients) : undefined));
}
