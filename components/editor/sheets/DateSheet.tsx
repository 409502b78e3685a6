import { type ReactElement, useState } from 'react';

import { ChoiceChips } from '@/components/forms/ChoiceChips';
import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Surface } from '@/components/ui/Surface';
import { useRegion, useServices } from '@/context/RuntimeContext';
import { type CalendarDate, formatCalendarDate } from '@/domain/calendarDate';
import { useToday } from '@/hooks/useClock';
import { useThemeColors } from '@/theme/useThemeColors';

interface DateSheetProps extends SheetVisibilityProps {
  title: string;
  value: CalendarDate | null;
  minimumDate?: CalendarDate;
  quickChoices: readonly { label: string; date: CalendarDate }[];
  onChange: (date: CalendarDate) => void;
  /** Adds a choice that removes the date. */
  onClear?: () => void;
}

/** The picker mounts on request, because on Android it is a dialog that covers the quick choices. */
export function DateSheet({
  value,
  minimumDate,
  quickChoices,
  onChange,
  onClear,
  ...sheetProps
}: DateSheetProps): ReactElement {
  const today = useToday();
  const { locale } = useRegion();
  const { DatePicker } = useServices();
  const colors = useThemeColors();
  const [isPicking, setIsPicking] = useState(false);

  const dateChoices = quickChoices.map(({ label, date }) => ({
    label,
    isSelected: date === value,
    onPress: (): void => onChange(date),
  }));
  const clearChoices = onClear
    ? [{ label: 'No date', isSelected: value === null, onPress: onClear }]
    : [];

  return (
    <Sheet {...sheetProps} footer={<Button label="Done" onPress={sheetProps.onClose} />}>
      <ChoiceChips choices={[...dateChoices, ...clearChoices]} />
      <Surface>
        <ListRow
          icon="calendar-outline"
          title={value ? formatCalendarDate(value, locale) : 'Not set'}
          subtitle="Pick from the calendar"
          onPress={() => setIsPicking(!isPicking)}
        />
        {isPicking && (
          <DatePicker
            accessibilityLabel={`${sheetProps.title} calendar`}
            value={value ?? minimumDate ?? today}
            minimumDate={minimumDate}
            accentColor={colors.primary}
            onChange={onChange}
            onDismiss={() => setIsPicking(false)}
          />
        )}
      </Surface>
    </Sheet>
  );
}
