import { memo, type ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { LineRow } from '@/components/lines/LineRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRegion } from '@/context/RuntimeContext';
import type { JobDraft } from '@/domain/jobDraft';
import { formatMoney } from '@/domain/money';
import { computeDocumentTotals } from '@/domain/totals';

import { DraftChips } from './DraftChips';

/** Keeps the line that is being spoken in view. */
const LISTENING_LINE_COUNT = 3;
/** Bounds the rendering that one keystroke causes. The editor shows every line. */
const TYPING_LINE_COUNT = 30;

interface DraftPreviewProps {
  /** Precedes the total of the whole document. */
  title: string;
  draft: JobDraft;
  isListening: boolean;
}

export const DraftPreview = memo(function DraftPreview({
  title,
  draft,
  isListening,
}: DraftPreviewProps): ReactElement {
  const { locale } = useRegion();
  const { lines, notes } = draft.job;
  const { currency } = draft.input;
  const { total, taxTotal } = computeDocumentTotals(draft.input);
  const totalText = formatMoney(total, currency, locale) + (taxTotal > 0 ? ' with tax' : '');
  const maxLineCount = isListening ? LISTENING_LINE_COUNT : TYPING_LINE_COUNT;
  const hiddenLineCount = Math.max(0, lines.length - maxLineCount);
  const heading = hiddenLineCount > 0 ? `Last ${maxLineCount} of ${lines.length} lines` : title;

  return (
    <>
      {lines.length > 0 && <SectionHeader title={heading} value={totalText} />}
      <DraftChips draft={draft} isSingleRow={isListening} />
      {lines.length > 0 && (
        <RowGroup>
          {lines.slice(hiddenLineCount).map((line, index) => (
            // Keyed by position, so that a line fades in once and not at every new word.
            <Animated.View key={hiddenLineCount + index} entering={FadeIn}>
              <LineRow line={line} currency={currency} />
            </Animated.View>
          ))}
        </RowGroup>
      )}
      {Boolean(notes) && (
        <RowGroup>
          <ListRow icon="reader-outline" title="Notes" subtitle={notes} numberOfLines={3} />
        </RowGroup>
      )}
    </>
  );
});
