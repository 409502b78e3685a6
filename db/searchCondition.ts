import { and, type Column, type SQL, sql } from 'drizzle-orm';

import { splitSearchTerms } from '@/domain/searchText';

/** `column` holds normalized text. Unlike LIKE, `instr` has no wildcard characters to escape. */
export function createSearchCondition(column: Column, searchQuery = ''): SQL | undefined {
  return and(...splitSearchTerms(searchQuery).map((term) => sql`instr(${column}, ${term}) > 0`));
}
