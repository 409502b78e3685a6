import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { useRegion } from '@/context/RuntimeContext';
import { getParserRecords, type ParserRecords } from '@/db/parserRecords';
import { createJobDraft, type JobDraft, type JobTarget } from '@/domain/jobDraft';
import { useToday } from '@/hooks/useClock';
import { useDatabaseSnapshot } from '@/hooks/useDatabaseSnapshot';

const NO_RECORDS: ParserRecords = { clients: [], savedLineItems: [] };
/** Up to this length, parsing is fast enough to run in the same render as the keystroke. */
const MAX_IMMEDIATE_PARSE_LENGTH = 1_000;
const PARSE_DELAY_MS = 300;
const PARSE_MAX_DELAY_MS = 1_500;

interface JobDraftState {
  /** For display. It can lag behind a long `text`. */
  previewDraft: JobDraft;
  /** Waits for the saved clients and prices, if they are still loading. */
  createFinalDraft: (finalText: string) => Promise<JobDraft>;
}

/** Returns `text`, debounced while it is long. */
function usePreviewText(text: string): string {
  const isLong = text.length > MAX_IMMEDIATE_PARSE_LENGTH;
  const [debouncedText] = useDebounce(isLong ? text : null, PARSE_DELAY_MS, {
    maxWait: PARSE_MAX_DELAY_MS,
  });
  return isLong ? (debouncedText ?? text) : text;
}

/** Applies `text` to `baseInput`. Saved clients and prices load once, on mount. */
export function useJobDraft(text: string, { baseInput, canChangeType }: JobTarget): JobDraftState {
  const { currency, issueDate } = baseInput;
  const { locale } = useRegion();
  const today = useToday();
  // A due date cannot precede the issue date.
  const referenceDate = issueDate > today ? issueDate : today;
  const { data: records, refetch } = useDatabaseSnapshot(['parserRecords', currency], (session) =>
    getParserRecords(session, currency),
  );
  const context = useMemo(
    () => ({ referenceDate, locale, currency, ...(records ?? NO_RECORDS) }),
    [referenceDate, locale, currency, records],
  );

  const previewText = usePreviewText(text);
  const previewDraft = useMemo(
    () => createJobDraft(previewText, { baseInput, canChangeType }, context),
    [previewText, baseInput, canChangeType, context],
  );

  async function createFinalDraft(finalText: string): Promise<JobDraft> {
    const loadedRecords = records ?? (await refetch()).data;
    return createJobDraft(
      finalText,
      { baseInput, canChangeType },
      { ...context, ...loadedRecords },
    );
  }

  return { previewDraft, createFinalDraft };
}
