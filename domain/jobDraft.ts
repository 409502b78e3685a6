import { applyParsedJob } from './applyParsedJob';
import type { DocumentInput } from './document';
import { formatCount } from './formatCount';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_JOB_TEXT_LENGTH,
  MAX_LINE_COUNT,
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from './limits';
import { parseJobText } from './parser/parseJobText';
import type { ParsedJob, ParserContext } from './parser/types';

export interface JobDraft {
  /** What the text states. */
  job: ParsedJob;
  /** The document with `job` applied. */
  input: DocumentInput;
  /** Names the limit that the text exceeds. Such a draft is shown but cannot be used. */
  limitMessage: string | null;
}

function findLimitMessage(job: ParsedJob, input: DocumentInput): string | null {
  const excessLineCount = input.lines.length - MAX_LINE_COUNT;
  if (excessLineCount > 0) {
    return `An ${input.type} holds up to ${MAX_LINE_COUNT} lines. Remove ${formatCount(excessLineCount, 'line')}`;
  }
  if (job.lines.some(({ description }) => description.length > MAX_DESCRIPTION_LENGTH)) {
    return `A line holds up to ${formatCount(MAX_DESCRIPTION_LENGTH, 'character')}. Shorten the longest one`;
  }
  if (job.notes && input.notes.length > MAX_LONG_TEXT_LENGTH) {
    return `Notes hold up to ${formatCount(MAX_LONG_TEXT_LENGTH, 'character')}. Shorten the note`;
  }
  if (job.clientName && job.clientName.length > MAX_SHORT_TEXT_LENGTH) {
    return `A client’s name holds up to ${MAX_SHORT_TEXT_LENGTH} characters. Shorten the name`;
  }
  return null;
}

export function createJobDraft(
  text: string,
  baseInput: DocumentInput,
  context: ParserContext,
): JobDraft {
  const jobText = text.trim();
  const excessLength = jobText.length - MAX_JOB_TEXT_LENGTH;
  if (excessLength > 0) {
    const limitMessage = `A job holds up to ${formatCount(MAX_JOB_TEXT_LENGTH, 'character')}. Remove ${formatCount(excessLength, 'character')}`;
    return { job: { lines: [] }, input: baseInput, limitMessage };
  }

  const job = parseJobText(jobText, context);
  const input = applyParsedJob(baseInput, job, jobText);
  return { job, input, limitMessage: findLimitMessage(job, input) };
}
