import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useRegion } from '@/context/RuntimeContext';
import { formatShortDate } from '@/domain/calendarDate';
import { formatPercent } from '@/domain/decimal';
import { DUE_DATE_LABELS } from '@/domain/documentStatus';
import type { JobDraft } from '@/domain/jobDraft';
import { formatMoney } from '@/domain/money';
import { useClient } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';

interface DraftChipsProps {
  draft: JobDraft;
  /** Scrolls horizontally instead of wrapping, which would move the lines down. */
  isSingleRow: boolean;
}

/** The client, and the document fields that the text states. */
export function DraftChips({
  draft: { job, input },
  isSingleRow,
}: DraftChipsProps): ReactElement | null {
  const { locale } = useRegion();
  const today = useToday();
  const client = useClient(input.clientId).data;
  const formatAmount = (amountMinor: number): string =>
    formatMoney(amountMinor, input.currency, locale);

  const chips: ComponentProps<typeof Chip>[] = [];
  if (client) {
    chips.push({ icon: 'person-outline', label: client.name });
  } else if (input.newClientName) {
    chips.push({ icon: 'person-add-outline', label: `${input.newClientName} · New`, tone: 'info' });
  }
  if (job.dueDate) {
    const label = `${DUE_DATE_LABELS[input.type]} ${formatShortDate(job.dueDate, locale, today)}`;
    chips.push({ icon: 'calendar-outline', label });
  }
  if (job.discount) {
    const { type, value } = job.discount;
    const discountText = type === 'percent' ? formatPercent(value, locale) : formatAmount(value);
    chips.push({ icon: 'pricetag-outline', label: `${discountText} off` });
  }
  if (job.taxRate !== undefined) {
    const label = job.taxRate > 0 ? `${formatPercent(job.taxRate, locale)} tax` : 'No tax';
    chips.push({ icon: 'receipt-outline', label });
  }
  if (job.amountPaidMinor) {
    chips.push({
      icon: 'cash-outline',
      label: `${formatAmount(job.amountPaidMinor)} already paid`,
    });
  }
  if (chips.length === 0) return null;

  const content = chips.map((chip) => <Chip key={chip.icon} size="large" {...chip} />);
  if (!isSingleRow) return <View className="flex-row flex-wrap gap-2">{content}</View>;

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4 grow-0">
      <View className="flex-row gap-2 px-4">{content}</View>
    </ScrollView>
  );
}
