import { and, desc, eq, gt, notInArray } from 'drizzle-orm';
import orderBy from 'lodash/orderBy';

import type { SavedLineItem } from '@/domain/lineItem';
import type { ParserContext } from '@/domain/parser/types';

import { isLiveClient } from './clients';
import { isLiveDocument } from './documents/documentRows';
import { listPresets } from './presets';
import { clientTable } from './schema/clients';
import { documentTable, lineItemTable } from './schema/documents';
import type { Session } from './session';

const MAX_RECENT_LINE_COUNT = 500;

/** The part of the parser's context that comes from the user's records. */
export type ParserRecords = Pick<ParserContext, 'clients' | 'savedLineItems'>;

interface DatedLine {
  line: SavedLineItem;
  savedAt: string;
}

/** Omits lines that are still marked "Check", whose price the user has not confirmed. */
function listRecentLines(session: Session, currency: string): Promise<DatedLine[]> {
  const { kind, description, unit, rateMinor, taxable, needsReview } = lineItemTable;
  return session
    .select({
      line: { kind, description, unit, rateMinor, taxable },
      savedAt: documentTable.createdAt,
    })
    .from(documentTable)
    .innerJoin(lineItemTable, eq(lineItemTable.documentId, documentTable.id))
    .where(
      and(
        isLiveDocument,
        eq(documentTable.currency, currency),
        notInArray(documentTable.status, ['void', 'declined']),
        eq(needsReview, false),
        gt(rateMinor, 0),
      ),
    )
    .orderBy(desc(documentTable.createdAt))
    .limit(MAX_RECENT_LINE_COUNT);
}

async function listPresetLines(session: Session, currency: string): Promise<DatedLine[]> {
  const presets = await listPresets(session);
  return presets
    .filter((preset) => preset.currency === currency)
    .flatMap(({ lines, updatedAt }) =>
      lines.map(({ quantity, ...line }) => ({ line, savedAt: updatedAt })),
    )
    .filter(({ line }) => line.rateMinor > 0);
}

export async function getParserRecords(session: Session, currency: string): Promise<ParserRecords> {
  const clients = await session
    .select({ id: clientTable.id, name: clientTable.name })
    .from(clientTable)
    .where(and(isLiveClient, eq(clientTable.archived, false)));
  const datedLines = [
    ...(await listPresetLines(session, currency)),
    ...(await listRecentLines(session, currency)),
  ];
  return {
    clients,
    savedLineItems: orderBy(datedLines, 'savedAt', 'desc').map(({ line }) => line),
  };
}
