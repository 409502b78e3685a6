import { updateProfile } from '@/db/businessProfile';
import { deleteClient, isLiveClient, saveClient, selectClients } from '@/db/clients';
import { deleteDocument } from '@/db/documents/documentLifecycle';
import { isLiveDocument, selectDocuments } from '@/db/documents/documentRows';
import { saveDocument } from '@/db/documents/saveDocument';
import { deletePreset, listPresets, savePreset } from '@/db/presets';
import type { Session } from '@/db/session';
import type { ClientInput } from '@/domain/client';
import { isConflictCopy } from '@/domain/conflictCopy';
import type { DocumentInput } from '@/domain/document';
import { createEditInput } from '@/domain/documentInput';
import type { PresetInput } from '@/domain/preset';
import { buildClient, buildDocumentInput, buildPreset } from '@/test/support/builders';
import { buildLogoBase64 } from '@/test/support/syncDevice';

import type { Step } from './Simulation';

interface EditableRecord {
  notes: string;
  saveNotes(session: Session, notes: string, now: Date): Promise<unknown>;
  deleteRecord(session: Session, now: Date): Promise<unknown>;
}

function createRecordWrapper<Input extends { id: string; notes: string }>(
  saveRecord: (session: Session, input: Input, now: Date) => Promise<unknown>,
  deleteRecord: (session: Session, id: string, now: Date) => Promise<unknown>,
) {
  return (input: Input): EditableRecord => ({
    notes: input.notes,
    saveNotes: (session, notes, now) => saveRecord(session, { ...input, notes }, now),
    deleteRecord: (session, now) => deleteRecord(session, input.id, now),
  });
}

const wrapClient = createRecordWrapper<ClientInput>(saveClient, deleteClient);
const wrapPreset = createRecordWrapper<PresetInput>(savePreset, deletePreset);
const wrapDocument = createRecordWrapper<DocumentInput>(saveDocument, deleteDocument);

/** Sorted by notes, because record ids do not follow the seed. */
async function listEditableRecords(session: Session): Promise<EditableRecord[]> {
  const clients = await selectClients(session, isLiveClient);
  const presets = await listPresets(session);
  const documents = await selectDocuments(session, isLiveDocument);
  return [
    ...clients.filter(({ name }) => !isConflictCopy(name)).map(wrapClient),
    ...presets.filter(({ name }) => !isConflictCopy(name)).map(wrapPreset),
    ...documents
      .filter(({ number }) => !isConflictCopy(number))
      .map(createEditInput)
      .map(wrapDocument),
  ].sort((left, right) => left.notes.localeCompare(right.notes));
}

export const createRecord: Step = async ({ random, history, events }, device) => {
  // Two devices would otherwise allocate the same number, and saving refuses a duplicate.
  const number = `EST-${history.latestNotes.size + 1}`;
  const record = random.drawItem([
    wrapClient(buildClient()),
    wrapPreset(buildPreset()),
    // An invoice would reach the free limit during a lapse.
    wrapDocument(buildDocumentInput({ type: 'estimate', number })),
  ]);
  await device.runMutation(record.saveNotes, history.recordEdit(''));
  events.push('edit');
};

const editRecord: Step = ({ random, history, events }, { database, getNow }) =>
  database.write(async (session) => {
    const records = await listEditableRecords(session);
    if (records.length === 0) return;
    const record = random.drawItem(records);
    await record.saveNotes(session, history.recordEdit(record.notes), getNow());
    events.push('edit');
  });

const deleteRecord: Step = ({ random, history }, { database, getNow }) =>
  database.write(async (session) => {
    const records = await listEditableRecords(session);
    if (records.length === 0) return;
    const record = random.drawItem(records);
    history.recordDeletion(record.notes);
    await record.deleteRecord(session, getNow());
  });

const editProfile: Step = async ({ random }, device) => {
  await device.runMutation(updateProfile, { defaultDueDays: random.drawInteger(365) });
};

const changeLogo: Step = ({ random }, device) =>
  device.setLogo(random.drawItem([null, buildLogoBase64('first'), buildLogoBase64('second')]));

export const changeData: Step = (simulation, device) =>
  simulation.random.drawWeighted([
    [2, createRecord],
    [5, editRecord],
    [2, deleteRecord],
    [1, editProfile],
    [1, changeLogo],
  ])(simulation, device);

export const editOnEveryDevice: Step = async (simulation) => {
  for (const device of simulation.devices) await editRecord(simulation, device);
};
