import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIsAmountStacked } from '@/components/ui/useIsAmountStacked';
import { useRegion } from '@/context/RuntimeContext';
import { type CalendarDate, formatShortDate } from '@/domain/calendarDate';
import { isConflictCopy } from '@/domain/conflictCopy';
import type { DocumentSummary } from '@/domain/documentList';
import { DUE_DATE_LABELS, getDisplayStatus, STATUS_LABELS } from '@/domain/documentStatus';
import { formatMoney } from '@/domain/money';

import { DocumentStatusChip } from './DocumentStatusChip';

interface DocumentRowProps {
  document: DocumentSummary;
  today: CalendarDate;
  /** Titles the row with the number, for a list that shows one client's documents. */
  hideClient?: boolean;
  /** Adds a menu button. A long press on the row also calls it. */
  onMenuPress?: (document: DocumentSummary) => void;
}

function formatRowDate(
  { type, issueDate, dueDate }: DocumentSummary,
  locale: string,
  today: CalendarDate,
): string {
  if (dueDate === null) return `Issued ${formatShortDate(issueDate, locale, today)}`;
  return `${DUE_DATE_LABELS[type]} ${formatShortDate(dueDate, locale, today)}`;
}

/** Opens its document in the editor. */
export const DocumentRow = memo(function DocumentRow({
  document,
  today,
  hideClient = false,
  onMenuPress,
}: DocumentRowProps): ReactElement {
  const { locale } = useRegion();

  const status = getDisplayStatus(document, today);
  // No-break spaces make the date wrap as a whole.
  const date = formatRowDate(document, locale, today).replaceAll(' ', '\u00A0');
  const title = hideClient ? document.number : (document.clientName ?? 'No client');
  const subtitle = hideClient ? date : `${document.number} · ${date}`;
  const total = formatMoney(document.total, document.currency, locale);
  const handleMenuPress = onMenuPress && ((): void => onMenuPress(document));
  const isStacked = useIsAmountStacked(total);

  const isVoid = status === 'void';
  const totalText = (
    <Text
      variant="bodyStrong"
      tone={isVoid ? 'muted' : 'default'}
      tabular
      className={isVoid ? 'line-through' : ''}
    >
      {total}
    </Text>
  );
  const statusChip = <DocumentStatusChip status={status} />;

  return (
    <View>
      <Pressable
        role="button"
        aria-label={[title, subtitle, total, STATUS_LABELS[status]].join(', ')}
        onPress={() => router.navigate(`/documents/${document.id}`)}
        onLongPress={handleMenuPress}
        className={`gap-0.5 py-3 pl-4 active:bg-surface-muted ${onMenuPress ? 'pr-10' : 'pr-4'}`}
      >
        <View className="flex-row items-start gap-2">
          <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          {!isStacked && totalText}
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" tone="muted" numberOfLines={2} className="flex-1">
            {subtitle}
          </Text>
          {!isStacked && statusChip}
        </View>
        {isStacked && (
          <View className="mt-1 flex-row flex-wrap items-center gap-2">
            {totalText}
            {statusChip}
          </View>
        )}
        {isConflictCopy(document.number) && (
          <Chip
            label="Conflict copy"
            tone="warning"
            icon="copy-outline"
            className="mt-1 self-start"
          />
        )}
      </Pressable>
      {handleMenuPress && (
        <View className="absolute inset-y-0 right-0 justify-center">
          <IconButton
            icon="ellipsis-vertical"
            label={`Actions for ${document.number}`}
            variant="subtle"
            onPress={handleMenuPress}
          />
        </View>
      )}
    </View>
  );
});
