import { appendToGroup, cacheByIdentity } from '@/domain/parser/contextIndex';
import type { ParserContext } from '@/domain/parser/types';
import { TITLES } from '@/domain/parser/vocabulary/clients';
import { normalizeSearchText } from '@/domain/searchText';

export type Clients = ParserContext['clients'];
type Client = Clients[number];

interface ClientIndex {
  firstWords: Set<string | undefined>;
  byFullName: Map<string, Client[]>;
  /** By the leading words of the name, and by its last word. */
  byShortName: Map<string, Client[]>;
}

function splitName(name: string): string[] {
  return normalizeSearchText(name.replaceAll('&', ' and '))
    .split(/[ .,-]+/)
    .filter((word) => word !== '' && word !== 'the');
}

const getClientIndex = cacheByIdentity((clients: Clients): ClientIndex => {
  const index: ClientIndex = {
    firstWords: new Set(),
    byFullName: new Map(),
    byShortName: new Map(),
  };
  for (const client of clients) {
    const words = splitName(client.name);
    index.firstWords.add(words[0]);
    appendToGroup(index.byFullName, words.join(' '), client);
    const untitled = words.filter((word) => !TITLES.has(word));
    const prefixes = untitled.map((_, wordIndex) => untitled.slice(0, wordIndex + 1).join(' '));
    for (const shortName of new Set([...prefixes, ...untitled.slice(-1)])) {
      appendToGroup(index.byShortName, shortName, client);
    }
  }
  return index;
});

export function canStartSavedName(word: string, clients: Clients): boolean {
  return getClientIndex(clients).firstWords.has(splitName(word)[0]);
}

export function isSavedClientName(name: string, clients: Clients): boolean {
  return getClientIndex(clients).byFullName.has(splitName(name).join(' '));
}

/** Returns the only client that `name` can mean: "Maple Street" or "Mrs. Okafor" can be enough. */
export function findSavedClient(name: string, clients: Clients): Client | undefined {
  const { byFullName, byShortName } = getClientIndex(clients);
  const words = splitName(name);
  const matches =
    byFullName.get(words.join(' ')) ??
    byShortName.get(words.filter((word) => !TITLES.has(word)).join(' '));
  return matches?.length === 1 ? matches[0] : undefined;
}
