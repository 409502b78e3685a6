import { DELETED_RECORD_RETENTION_DAYS } from '../retention';
import { CHANNEL_DESCRIPTIONS, CHANNEL_IDS, type ChannelId } from './channels';
import { INACTIVE_ACCOUNT_RETENTION_MONTHS } from '../sync/limits';

export const BACKUP_STATEMENT =
  'Your documents are left out of iCloud and Android backups, and out of transfers to a new phone.';
export const TRANSCRIPT_STATEMENT =
  'What you said or typed, word for word, kept so you can check the lines. Never printed, synced or put in a crash report.';
export const RETENTION_STATEMENT = `Erased for good after ${DELETED_RECORD_RETENTION_DAYS} days, when Saybill next starts. For a synced item, the days count from when our server deletes it.`;
export const INACTIVE_ACCOUNT_STATEMENT = `We erase a synced copy that goes unused for ${INACTIVE_ACCOUNT_RETENTION_MONTHS} months.`;
export const SHARED_FILES_STATEMENT = 'PDFs and exports go only where you send them.';
export const STORE_STATEMENT =
  'Buying or checking Pro goes through your phone’s app store. Saybill never sees your card.';

/** When each channel can send, in every plan and build. */
const CHANNEL_PRECONDITIONS: Record<ChannelId, string> = {
  crashReports: 'Only if you turn them on',
  ads: 'Only on the free plan, for bonus invoices',
  onlineSpeech: 'Only if your phone needs it and you allow it',
  sync: 'Only with Pro',
};

interface NoticeSection {
  heading: string;
  paragraphs: { title: string; text: string }[];
}

export const PRIVACY_NOTICE: readonly NoticeSection[] = [
  {
    heading: 'What’s kept on this phone',
    paragraphs: [
      {
        title: 'Your work',
        text: `Saybill saves your business profile, logo, clients, presets and documents here. ${BACKUP_STATEMENT}`,
      },
      { title: 'Transcripts', text: `${TRANSCRIPT_STATEMENT} Saybill keeps no recording.` },
      { title: 'Deleted items', text: RETENTION_STATEMENT },
    ],
  },
  {
    heading: 'What can leave it',
    paragraphs: [
      ...CHANNEL_IDS.map((id) => ({
        title: CHANNEL_DESCRIPTIONS[id].name,
        text: `${CHANNEL_PRECONDITIONS[id]}. ${CHANNEL_DESCRIPTIONS[id].contents}`,
      })),
      { title: 'Files and purchases', text: `${SHARED_FILES_STATEMENT} ${STORE_STATEMENT}` },
    ],
  },
  {
    heading: 'What you can do',
    paragraphs: [
      {
        title: 'Take it or erase it',
        text: `In Settings, under Privacy, you can export your data, delete it from this phone and delete your synced copy, even after Pro ends. ${INACTIVE_ACCOUNT_STATEMENT}`,
      },
    ],
  },
];
