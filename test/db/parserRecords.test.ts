import { putClients } from '@/db/clients';
import { putDocuments } from '@/db/documents/documentRows';
import { getParserRecords } from '@/db/parserRecords';
import { putPresets } from '@/db/presets';
import type { Client } from '@/domain/client';
import type { Document } from '@/domain/document';
import type { Preset } from '@/domain/preset';
import { buildClient, buildDocument, buildLine, buildPreset } from '@/test/support/builders';
import { createTestDatabase } from '@/test/support/testDatabase';

async function readRecords({
  clients = [],
  documents = [],
  presets = [],
}: Partial<{ clients: Client[]; documents: Document[]; presets: Preset[] }>) {
  const database = await createTestDatabase();
  return database.write(async (session) => {
    await putClients(session, clients);
    await putDocuments(session, documents);
    await putPresets(session, presets);
    return getParserRecords(session, 'USD');
  });
}

describe('getParserRecords', () => {
  it('omits archived and deleted clients', async () => {
    const client = buildClient();

    const { clients } = await readRecords({
      clients: [client, buildClient({ archived: true }), buildClient({ deleted: true })],
    });

    expect(clients).toEqual([{ id: client.id, name: client.name }]);
  });

  it('orders preset lines and billed lines together, newest first', async () => {
    const buildLines = (description: string) => [buildLine({ description })];

    const { savedLineItems } = await readRecords({
      documents: [
        buildDocument({ createdAt: '2027-01-01T00:00:00.000Z', lines: buildLines('January') }),
        buildDocument({ createdAt: '2027-03-01T00:00:00.000Z', lines: buildLines('March') }),
      ],
      presets: [
        buildPreset({ updatedAt: '2027-02-01T00:00:00.000Z', lines: buildLines('February') }),
      ],
    });

    expect(savedLineItems.map((line) => line.description)).toEqual([
      'March',
      'February',
      'January',
    ]);
  });

  it.each([
    ['a document in another currency', { documents: [buildDocument({ currency: 'EUR' })] }],
    ['a deleted document', { documents: [buildDocument({ deleted: true })] }],
    ['a void invoice', { documents: [buildDocument({ status: 'void' })] }],
    [
      'an unchecked line',
      { documents: [buildDocument({ lines: [buildLine({ needsReview: true })] })] },
    ],
    ['a free line', { documents: [buildDocument({ lines: [buildLine({ rateMinor: 0 })] })] }],
    ['a preset in another currency', { presets: [buildPreset({ currency: 'EUR' })] }],
    ['a deleted preset', { presets: [buildPreset({ deleted: true })] }],
  ])('takes no price from %s', async (_name, records) => {
    expect((await readRecords(records)).savedLineItems).toEqual([]);
  });
});
