import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useRegion } from '@/context/RuntimeContext';
import { formatShortDate } from '@/domain/calendarDate';
import { formatDecimal } from '@/domain/decimal';
import type { JobDraft } from '@/domain/jobDraft';
import { formatMoney } from '@/domain/money';
import { useClient } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';

/** The client, the fields that the text states, and the default tax that the total includes. */
export function DraftChips({ draft: { job, input } }: { draft: JobDraft }): ReactElement | null {
  const { locale } = useRegion();
  const today = useToday();
  const client = useClient(input.clientId).data;
  const formatAmount = (amountMinor: number): string =>
    formatMoney(amountMinor, input.currency, locale);
  const formatPercent = (percent: number): string => `${formatDecimal(percent, locale)}%`;

  const chips: ComponentProps<typeof Chip>[] = [];
  if (client) {
    chips.push({ icon: 'person-outline', label: client.name });
  } else if (input.newClientName) {
    chips.push({ icon: 'person-add-outline', label: `${input.newClientName} · New`, tone: 'info' });
  }
  if (job.dueDate) {
    const prefix = input.type === 'invoice' ? 'Due' : 'Valid until';
    const label = `${prefix} ${formatShortDate(job.dueDate, locale, today)}`;
    chips.push({ icon: 'calendar-outline', label });
  }
  if (job.discount) {
    const formatDiscount = job.discount.type === 'percent' ? formatPercent : formatAmount;
    chips.push({ icon: 'pricetag-outline', label: `${formatDiscount(job.discount.value)} off` });
  }
  if (job.taxRate !== undefined || (input.taxRate > 0 && job.lines.length > 0)) {
    const label = input.taxRate > 0 ? `${formatPercent(input.taxRate)} tax` : 'No tax';
    chips.push({ icon: 'receipt-outline', label });
  }
  if (job.amountPaidMinor) {
    chips.push({
      icon: 'cash-outline',
      label: `${formatAmount(job.amountPaidMinor)} already paid`,
    });
  }
  if (chips.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {chips.map((chip) => (
        <Chip key={chip.icon} size="large" {...chip} />
      ))}
    </View>
  );
}
