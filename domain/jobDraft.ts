import { applyParsedJob } from './applyParsedJob';
import type { DocumentInput } from './document';
import { formatCount } from './formatCount';
import {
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

export interface JobTarget {
  baseInput: DocumentInput;
  /** Whether a type that the text names replaces that of `baseInput`. Never for a saved document. */
  canChangeType: boolean;
}

function findLimitMessage(job: ParsedJob, input: DocumentInput): string | null {
  // The parser merges the lines past the limit into its last line.
  const hasMergedLines = job.lines[MAX_LINE_COUNT - 1]?.reviewReason === 'overLimit';
  if (hasMergedLines || input.lines.length > MAX_LINE_COUNT) {
    return `An ${input.type} holds up to ${MAX_LINE_COUNT} lines. Move some to a second one`;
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
  { baseInput, canChangeType }: JobTarget,
  context: ParserContext,
): JobDraft {
  const jobText = text.trim();
  const excessLength = jobText.length - MAX_JOB_TEXT_LENGTH;
  if (excessLength > 0) {
    const limitMessage = `A job holds up to ${formatCount(MAX_JOB_TEXT_LENGTH, 'character')}. Remove ${formatCount(excessLength, 'character')}`;
    return { job: { lines: [] }, input: baseInput, limitMessage };
  }

  const job = parseJobText(jobText, context);
  const type = canChangeType && job.type ? job.type : baseInput.type;
  const input = applyParsedJob({ ...baseInput, type }, job, jobText);
  return { job, input, limitMessage: findLimitMessage(job, input) };
}
