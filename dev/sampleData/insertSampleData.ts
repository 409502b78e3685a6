import { subDays } from 'date-fns/subDays';

import { getProfile, updateProfile } from '@/db/businessProfile';
import { saveClient, setClientArchived } from '@/db/clients';
import { setDocumentStatus } from '@/db/documents/documentLifecycle';
import { saveDocument } from '@/db/documents/saveDocument';
import { initializeInstallation } from '@/db/installation';
import { savePreset } from '@/db/presets';
import { addBonusRun, getCurrentQuota, putQuota } from '@/db/quota';
import type { Session } from '@/db/session';
import { putUnsavedDraft } from '@/db/unsavedDrafts';
import { getCalendarDate } from '@/domain/calendarDate';
import { createBlankInput } from '@/domain/documentInput';
import { createLogoFileName } from '@/domain/logo';
import type { FileService } from '@/services/files/FileService';
import type { Services } from '@/services/Services';

import type { SampleData, SampleDocument } from './SampleData';

async function writeLogoFile(files: FileService, logoBase64: string): Promise<string> {
  const fileName = createLogoFileName();
  await files.writeLogo(fileName, logoBase64);
  return fileName;
}

async function insertDocument(session: Session, document: SampleDocument): Promise<void> {
  const { status, ageDays, ...fields } = document;
  const savedAt = subDays(new Date(), ageDays);
  const defaults = createBlankInput('invoice', await getProfile(session), getCalendarDate(savedAt));
  // A sample can have more invoices in one month than the free quota allows.
  await addBonusRun(session, savedAt);
  const { outcome } = await saveDocument(session, { ...defaults, ...fields }, savedAt);
  if (outcome !== 'saved')
    throw new Error(`sample document "${document.id}" was rejected as "${outcome}"`);
  await setDocumentStatus(session, { id: document.id, status }, savedAt);
}

/** Fills an empty database through the repositories, so the records obey every rule. */
export async function insertSampleData(
  session: Session,
  { credentials, files }: Services,
  data: SampleData,
): Promise<void> {
  const now = new Date();
  const installId = credentials.createInstallId();
  await initializeInstallation(session, { installId, currency: 'USD' }, now);
  const logoUri = data.logoBase64 && (await writeLogoFile(files, data.logoBase64));
  await updateProfile(session, { logoUri, ...data.profile }, now);

  for (const client of data.clients) {
    await saveClient(session, client, now);
    if (client.archived) await setClientArchived(session, client, now);
  }
  for (const document of data.documents) await insertDocument(session, document);
  for (const preset of data.presets) await savePreset(session, preset, now);
  for (const draft of data.drafts) await putUnsavedDraft(session, draft, now);
  await putQuota(session, { ...(await getCurrentQuota(session, now)), ...data.quota });
}
