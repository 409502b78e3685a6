import type { DocumentType } from '../documentStatus';
import { formatByteCount } from '../formatByteCount';
import { MAX_IMPORT_BYTES } from './exportFile';
import type { RecordCounts } from '../privacy/storedData';

export type ImportResult = { counts: RecordCounts } | { rejection: ImportRejection };

export type ImportRejection =
  | { cause: keyof typeof FIXED_DESCRIPTIONS }
  | { cause: 'tooLarge'; byteCount: number }
  | { cause: 'invalidValue'; fieldPath: string; recordLabel: string | null }
  | { cause: 'duplicateId'; recordLabel: string }
  | { cause: 'duplicateNumber'; type: DocumentType; number: string };

interface RejectionDescription {
  title: string;
  message: string;
}

function describeDamage(damage: string): RejectionDescription {
  return {
    title: 'This file is damaged',
    message: `${damage}. Export it again from your old phone.`,
  };
}

const FIXED_DESCRIPTIONS = {
  empty: describeDamage('It’s empty'),
  invalidJson: describeDamage('It was cut short or changed after it was exported'),
  unreadable: {
    title: 'Could not read this file',
    message: 'Check that it has finished downloading, and that its name ends in .json.',
  },
  foreign: {
    title: 'This isn’t a Saybill export',
    message:
      'Choose the .json file that “Export everything” made. A spreadsheet or PDF won’t work.',
  },
  newerVersion: {
    title: 'This file is from a newer Saybill',
    message: 'Update Saybill on this phone, then try again.',
  },
  wrongEncoding: {
    title: 'This file was saved in another text encoding',
    message: 'Some letters would come out wrong. Use the original file, or save it as UTF-8.',
  },
  hasRecords: {
    title: 'This phone already has your work on it',
    message: 'Import needs an app with no documents, clients or presets.',
  },
  writeFailed: {
    title: 'Could not import this file',
    message: 'Nothing on this phone was changed. Check your phone’s storage, then try again.',
  },
} satisfies Record<string, RejectionDescription>;

export function describeImportRejection(rejection: ImportRejection): RejectionDescription {
  switch (rejection.cause) {
    case 'tooLarge':
      return {
        title: 'This file is too large',
        message: `It’s ${formatByteCount(rejection.byteCount)}, and Saybill can import up to ${formatByteCount(MAX_IMPORT_BYTES)}.`,
      };
    case 'invalidValue':
      return describeDamage(
        `${rejection.recordLabel ?? 'It'} has a missing or wrong value at ${rejection.fieldPath}`,
      );
    case 'duplicateId':
      return describeDamage(`${rejection.recordLabel} has the same ID as another item`);
    case 'duplicateNumber':
      return {
        title: `Two ${rejection.type}s are numbered ${rejection.number}`,
        message: 'Change one of them on your old phone, then export again.',
      };
    default:
      return FIXED_DESCRIPTIONS[rejection.cause];
  }
}
